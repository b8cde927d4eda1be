import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { cardSchema, idCardNumberSchema } from '@homeward/contracts/cards';
import { createPageSchema, idSchema } from '@homeward/contracts/common';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { listCards } from './repository';
import { removeOwnCard, setCardAllowed, submitIdCard } from './service';

export function registerResidentCardRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'resident' } as const;
  const cardParams = bindingParamsSchema.extend({ cardId: idSchema });

  api.get(
    '/bindings/:bindingId/cards',
    {
      config,
      schema: { params: bindingParamsSchema, response: { 200: createPageSchema(cardSchema) } },
    },
    async ({ params }) => toSinglePage(await listCards(context.database, params)),
  );

  api.put(
    '/bindings/:bindingId/id-card',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        body: z.object({ cardNumber: idCardNumberSchema }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await submitIdCard(context, getActor(request), request.body.cardNumber);
      return reply.status(204).send();
    },
  );

  api.patch(
    '/bindings/:bindingId/cards/:cardId',
    {
      config,
      schema: {
        params: cardParams,
        body: cardSchema.pick({ isAllowed: true }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await setCardAllowed(
        context,
        getActor(request),
        request.params.cardId,
        request.body.isAllowed,
      );
      return reply.status(204).send();
    },
  );

  api.delete(
    '/bindings/:bindingId/cards/:cardId',
    { config, schema: { params: cardParams, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await removeOwnCard(context, getActor(request), request.params.cardId);
      return reply.status(204).send();
    },
  );
}
