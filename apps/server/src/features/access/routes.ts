import { openEventSchema, openRequestSchema, openResponseSchema } from '@homeward/contracts/access';
import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import { doorReferenceSchema } from '@homeward/contracts/doors';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { getSession } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { createOpenDeadline } from './deadline';
import { listBindingOpenEvents } from './open-event-repository';
import { openDoorByTap } from './tap-service';

export function registerAccessRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/doors/:doorId/open',
    {
      // evaluateAccess checks the binding, so that a denial is logged.
      config: { access: 'signedIn' },
      schema: {
        params: doorReferenceSchema,
        body: openRequestSchema,
        response: { 200: openResponseSchema },
      },
    },
    async (request, reply) => {
      const { doorId } = request.params;
      const outcome = await openDoorByTap(context, {
        ...request.body,
        doorId,
        userId: getSession(request).userId,
        deadline: createOpenDeadline(reply),
      });
      if (outcome.result !== 'denied') return outcome;
      throw new ApiError(outcome.denialReason, `Access to doorId ${doorId} is denied`);
    },
  );

  api.get(
    '/bindings/:bindingId/open-events',
    {
      config: { access: 'ownBinding' },
      schema: {
        params: bindingParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(openEventSchema) },
      },
    },
    ({ params, query }) => listBindingOpenEvents(context.database, params.bindingId, query),
  );
}
