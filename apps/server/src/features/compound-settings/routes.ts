import {
  compoundSettingsDetailSchema,
  compoundSettingsSchema,
  setupStatusSchema,
} from '@homeward/contracts/compound-settings';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { getSettings, getSetupStatus } from './repository';
import { changeSettings } from './service';

export function registerCompoundSettingsRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'admin' } as const;
  const params = compoundParamsSchema;

  api.get(
    '/compounds/:compoundId/settings',
    { config, schema: { params, response: { 200: compoundSettingsDetailSchema } } },
    (request) => getSettings(context.database, request.params.compoundId),
  );

  api.put(
    '/compounds/:compoundId/settings',
    { config, schema: { params, body: compoundSettingsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await changeSettings(context, getActor(request), request.body);
      return reply.status(204).send();
    },
  );

  api.get(
    '/compounds/:compoundId/setup-status',
    { config, schema: { params, response: { 200: setupStatusSchema } } },
    (request) => getSetupStatus(context.database, request.params.compoundId),
  );
}
