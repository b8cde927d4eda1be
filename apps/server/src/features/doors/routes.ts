import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { doorReferenceSchema, doorSchema, grantedDoorSchema } from '@homeward/contracts/doors';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { listCompoundDoors, listGrantedDoors } from './repository';
import { setFavoriteDoor } from './service';

export function registerDoorRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/bindings/:bindingId/doors',
    {
      config: { access: 'activeBinding' },
      schema: {
        params: bindingParamsSchema,
        response: { 200: createPageSchema(grantedDoorSchema) },
      },
    },
    async ({ params }) => toSinglePage(await listGrantedDoors(context.database, params.bindingId)),
  );

  api.put(
    '/bindings/:bindingId/favorite-door',
    {
      config: { access: 'activeBinding' },
      schema: {
        params: bindingParamsSchema,
        body: doorReferenceSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await setFavoriteDoor(context, getActor(request), request.body.doorId);
      return reply.status(204).send();
    },
  );

  api.get(
    '/compounds/:compoundId/doors',
    {
      config: { access: 'anyStaff' },
      schema: { params: compoundParamsSchema, response: { 200: createPageSchema(doorSchema) } },
    },
    async ({ params }) =>
      toSinglePage(await listCompoundDoors(context.database, params.compoundId)),
  );
}
