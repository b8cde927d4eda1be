import { countSchema, createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  creditApplicationSchema,
  creditArchivalSchema,
  creditDetailSchema,
  creditParamsSchema,
  creditQuerySchema,
  creditRefundSchema,
  creditSchema,
} from '@homeward/contracts/reconciliation';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { countWaitingCredits } from './repository';
import {
  applyCredit,
  getCredit,
  listReviewQueue,
  refundCredit,
  setCreditArchived,
} from './review-service';

export function registerReviewRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'finance' } as const;
  const params = creditParamsSchema;
  const response = NO_CONTENT_RESPONSE;

  api.get(
    '/compounds/:compoundId/credits',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        querystring: creditQuerySchema,
        response: { 200: createPageSchema(creditSchema) },
      },
    },
    (request) => listReviewQueue(context, request.params.compoundId, request.query),
  );

  api.get(
    '/compounds/:compoundId/credits/count',
    { config, schema: { params: compoundParamsSchema, response: { 200: countSchema } } },
    (request) => countWaitingCredits(context.database, request.params.compoundId),
  );

  api.get(
    '/compounds/:compoundId/credits/:creditId',
    { config, schema: { params, response: { 200: creditDetailSchema } } },
    (request) => getCredit(context, request.params),
  );

  api.post(
    '/compounds/:compoundId/credits/:creditId/apply',
    { config, schema: { params, body: creditApplicationSchema, response } },
    async (request, reply) => {
      await applyCredit(context, getActor(request), request.params.creditId, request.body.billId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/credits/:creditId/refund',
    { config, schema: { params, body: creditRefundSchema, response } },
    async (request, reply) => {
      await refundCredit(context, getActor(request), request.params.creditId, request.body);
      return reply.status(204).send();
    },
  );

  api.patch(
    '/compounds/:compoundId/credits/:creditId',
    { config, schema: { params, body: creditArchivalSchema, response } },
    async (request, reply) => {
      const { creditId } = request.params;
      await setCreditArchived(context, getActor(request), creditId, request.body.isArchived);
      return reply.status(204).send();
    },
  );
}
