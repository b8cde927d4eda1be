import {
  billDetailSchema,
  billSchema,
  billSummarySchema,
  ownBillParamsSchema,
  ownBillQuerySchema,
} from '@homeward/contracts/bills';
import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema } from '@homeward/contracts/common';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { listOwnBills } from './read-repository';
import { getBill, getBillSummary } from './read-service';

export function registerResidentBillRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'resident' } as const;

  api.get(
    '/bindings/:bindingId/bills',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        querystring: ownBillQuerySchema,
        response: { 200: createPageSchema(billSchema) },
      },
    },
    (request) =>
      listOwnBills(context.database, getActor(request), request.query, context.clock.now()),
  );

  api.get(
    '/bindings/:bindingId/bill-summary',
    { config, schema: { params: bindingParamsSchema, response: { 200: billSummarySchema } } },
    (request) => getBillSummary(context, getActor(request)),
  );

  api.get(
    '/bindings/:bindingId/bills/:billId',
    { config, schema: { params: ownBillParamsSchema, response: { 200: billDetailSchema } } },
    (request) => getBill(context, getActor(request), request.params.billId),
  );
}
