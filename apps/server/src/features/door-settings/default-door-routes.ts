import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { defaultDoorChangeSchema, unitDoorsSchema } from '@homeward/contracts/door-settings';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { listUnitDoors } from './default-door-repository';
import { changeDefaultDoors } from './default-door-service';

export function registerDefaultDoorRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'admin' } as const;
  const params = compoundParamsSchema;

  api.get(
    '/compounds/:compoundId/default-doors',
    { config, schema: { params, response: { 200: createPageSchema(unitDoorsSchema) } } },
    async (request) =>
      toSinglePage(await listUnitDoors(context.database, request.params.compoundId)),
  );

  api.post(
    '/compounds/:compoundId/default-doors/changes',
    { config, schema: { params, body: defaultDoorChangeSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await changeDefaultDoors(context, getActor(request), request.body);
      return reply.status(204).send();
    },
  );
}
