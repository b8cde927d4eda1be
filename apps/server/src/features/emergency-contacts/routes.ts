import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema } from '@homeward/contracts/common';
import {
  contactCandidateSchema,
  contactParamsSchema,
  contactSelectionSchema,
} from '@homeward/contracts/emergency-contacts';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { listContactCandidates } from './repository';
import { setContactSelection } from './service';

export function registerEmergencyContactRoutes(api: Api, context: ServerContext): void {
  const { database, clock } = context;
  const config = { access: 'activeBinding' } as const;

  api.get(
    '/bindings/:bindingId/emergency-contacts',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        response: { 200: createPageSchema(contactCandidateSchema) },
      },
    },
    async (request) =>
      toSinglePage(await listContactCandidates(database, getActor(request), clock.now())),
  );

  api.put(
    '/bindings/:bindingId/emergency-contacts/:contactBindingId',
    {
      config,
      schema: {
        params: contactParamsSchema,
        body: contactSelectionSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const { contactBindingId } = request.params;
      await setContactSelection(context, getActor(request), contactBindingId, request.body);
      return reply.status(204).send();
    },
  );
}
