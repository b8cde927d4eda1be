import { compoundBindingParamsSchema } from '@homeward/contracts/bindings';
import {
  cardDecisionSchema,
  cardNumberSchema,
  cardSchema,
  cardVerificationSchema,
} from '@homeward/contracts/cards';
import {
  countSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
} from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { countCardVerifications, listCards, listCardVerifications } from './repository';
import { enrollFob, removeResidentCard, reviewIdCard } from './service';

export function registerStaffCardRoutes(api: Api, context: ServerContext): void {
  const { database } = context;
  const config = { access: 'customerService' } as const;
  const cardParams = compoundParamsSchema.extend({ cardId: idSchema });

  api.get(
    '/compounds/:compoundId/card-verifications',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(cardVerificationSchema) },
      },
    },
    ({ params, query }) => listCardVerifications(database, params.compoundId, query),
  );

  api.get(
    '/compounds/:compoundId/card-verifications/count',
    { config, schema: { params: compoundParamsSchema, response: { 200: countSchema } } },
    ({ params }) => countCardVerifications(database, params.compoundId),
  );

  api.post(
    '/compounds/:compoundId/cards/:cardId/review',
    {
      config,
      schema: { params: cardParams, body: cardDecisionSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await reviewIdCard(context, getActor(request), request.params.cardId, request.body.decision);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/compounds/:compoundId/cards/:cardId',
    { config, schema: { params: cardParams, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await removeResidentCard(context, getActor(request), request.params.cardId);
      return reply.status(204).send();
    },
  );

  api.get(
    '/compounds/:compoundId/residents/:bindingId/cards',
    {
      config,
      schema: {
        params: compoundBindingParamsSchema,
        response: { 200: createPageSchema(cardSchema) },
      },
    },
    async ({ params }) => toSinglePage(await listCards(database, params)),
  );

  api.post(
    '/compounds/:compoundId/residents/:bindingId/cards',
    {
      config,
      schema: {
        params: compoundBindingParamsSchema,
        body: z.object({ cardNumber: cardNumberSchema }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await enrollFob(
        context,
        getActor(request),
        request.params.bindingId,
        request.body.cardNumber,
      );
      return reply.status(204).send();
    },
  );
}
