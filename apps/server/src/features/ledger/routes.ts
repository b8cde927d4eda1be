import { staffBillParamsSchema } from '@homeward/contracts/bills';
import {
  counterPaymentSchema,
  receiptParamsSchema,
  receiptRefundSchema,
  voidRequestSchema,
} from '@homeward/contracts/ledger';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { recordCounterPayment } from './allocation-service';
import { refundReceipt, voidBill } from './reversal-service';

export function registerLedgerRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'finance' } as const;
  const response = NO_CONTENT_RESPONSE;

  api.post(
    '/compounds/:compoundId/bills/:billId/counter-payments',
    { config, schema: { params: staffBillParamsSchema, body: counterPaymentSchema, response } },
    async (request, reply) => {
      const payment = { ...request.body, billId: request.params.billId };
      await recordCounterPayment(context, getActor(request), payment);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/bills/:billId/void',
    { config, schema: { params: staffBillParamsSchema, body: voidRequestSchema, response } },
    async (request, reply) => {
      await voidBill(context, getActor(request), request.params.billId, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/receipts/:receiptId/refund',
    { config, schema: { params: receiptParamsSchema, body: receiptRefundSchema, response } },
    async (request, reply) => {
      await refundReceipt(context, getActor(request), request.params.receiptId, request.body);
      return reply.status(204).send();
    },
  );
}
