import {
  bindingApplicationSchema,
  bindingParamsSchema,
  bindingSchema,
} from '@homeward/contracts/bindings';
import { createPageSchema } from '@homeward/contracts/common';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor, getSession } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { submitApplication } from './application-service';
import { listUserBindings } from './repository';
import { resolveBindingStatus } from './rules';
import { leaveBinding } from './service';

export function registerBindingRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/bindings',
    {
      config: { access: 'signedIn' },
      schema: { response: { 200: createPageSchema(bindingSchema) } },
    },
    async (request) => {
      const bindings = await listUserBindings(context.database, getSession(request).userId);
      const now = context.clock.now();
      return toSinglePage(bindings.map((binding) => resolveBindingStatus(binding, now)));
    },
  );

  api.post(
    '/bindings',
    {
      config: { access: 'signedIn' },
      schema: {
        body: bindingApplicationSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => submitApplication(context, getSession(request).userId, request.body),
  );

  api.delete(
    '/bindings/:bindingId',
    {
      config: { access: 'ownBinding' },
      schema: { params: bindingParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await leaveBinding(context, getActor(request));
      return reply.status(204).send();
    },
  );
}
