import {
  addressedBillSchema,
  billBatchPreviewSchema,
  billBatchSchema,
  newBillBatchSchema,
  reminderResultSchema,
  reminderScopeSchema,
  staffBillDetailSchema,
  staffBillParamsSchema,
  staffBillQuerySchema,
} from '@homeward/contracts/bills';
import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE } from '../../http/responses';
import { sendReminders } from './announcements';
import { issueBatch, planBatch } from './issue-service';
import { listCompoundBills } from './read-repository';
import { getStaffBill } from './read-service';

export function registerStaffBillRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'finance' } as const;
  const params = compoundParamsSchema;

  api.get(
    '/compounds/:compoundId/bills',
    {
      config,
      schema: {
        params,
        querystring: staffBillQuerySchema,
        response: { 200: createPageSchema(addressedBillSchema) },
      },
    },
    (request) =>
      listCompoundBills(
        context.database,
        request.params.compoundId,
        request.query,
        context.clock.now(),
      ),
  );

  api.get(
    '/compounds/:compoundId/bills/:billId',
    { config, schema: { params: staffBillParamsSchema, response: { 200: staffBillDetailSchema } } },
    (request) => getStaffBill(context, getActor(request), request.params.billId),
  );

  api.post(
    '/compounds/:compoundId/bill-batches/preview',
    {
      config,
      schema: { params, body: billBatchSchema, response: { 200: billBatchPreviewSchema } },
    },
    async (request) => (await planBatch(context, request.params.compoundId, request.body)).preview,
  );

  api.post(
    '/compounds/:compoundId/bill-batches',
    { config, schema: { params, body: newBillBatchSchema, response: CREATED_RECORD_RESPONSE } },
    (request) => issueBatch(context, getActor(request), request.body),
  );

  api.post(
    '/compounds/:compoundId/bill-reminders',
    {
      config,
      schema: { params, body: reminderScopeSchema, response: { 200: reminderResultSchema } },
    },
    (request) => sendReminders(context, getActor(request), request.body),
  );
}
