import { bindingParamsSchema, compoundBindingParamsSchema } from '@homeward/contracts/bindings';
import { healthCodeSchema, healthCodeUpdateSchema } from '@homeward/contracts/health-codes';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { getHealthCode, setHealthCode } from './service';

export function registerHealthCodeRoutes(api: Api, context: ServerContext): void {
  const response = { 200: healthCodeSchema };

  api.get(
    '/bindings/:bindingId/health-code',
    { config: { access: 'resident' }, schema: { params: bindingParamsSchema, response } },
    (request) => getHealthCode(context, getActor(request)),
  );

  const staffPath = '/compounds/:compoundId/residents/:bindingId/health-code';
  const config = { access: 'customerService' } as const;
  const params = compoundBindingParamsSchema;

  api.get(staffPath, { config, schema: { params, response } }, (request) =>
    getHealthCode(context, request.params),
  );

  api.put(
    staffPath,
    { config, schema: { params, body: healthCodeUpdateSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await setHealthCode(context, getActor(request), request.params.bindingId, request.body);
      return reply.status(204).send();
    },
  );
}
