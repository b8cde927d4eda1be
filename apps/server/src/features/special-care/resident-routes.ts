import { bindingParamsSchema } from '@homeward/contracts/bindings';
import {
  careConsentSchema,
  carePauseSchema,
  careStateSchema,
} from '@homeward/contracts/special-care';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { getCareState, pauseChecks, recordCheckIn, setCareConsent } from './flag-service';

export function registerResidentCareRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'activeBinding' } as const;
  const params = bindingParamsSchema;

  api.get(
    '/bindings/:bindingId/care',
    { config, schema: { params, response: { 200: careStateSchema } } },
    (request) => getCareState(context, getActor(request)),
  );

  api.put(
    '/bindings/:bindingId/care/consent',
    { config, schema: { params, body: careConsentSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await setCareConsent(context, getActor(request), request.body.isGranted);
      return reply.status(204).send();
    },
  );

  api.post(
    '/bindings/:bindingId/care/check-ins',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await recordCheckIn(context, getActor(request));
      return reply.status(204).send();
    },
  );

  api.put(
    '/bindings/:bindingId/care/pause',
    { config, schema: { params, body: carePauseSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await pauseChecks(context, getActor(request), request.body.dayCount);
      return reply.status(204).send();
    },
  );
}
