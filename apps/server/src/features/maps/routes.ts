import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { mapUpdateSchema } from '@homeward/contracts/map-editor';
import { compoundMapSchema } from '@homeward/contracts/maps';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { saveCompoundMap } from './editor-service';
import { getCompoundMap } from './repository';

export function registerMapRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/bindings/:bindingId/map',
    {
      config: { access: 'activeBinding' },
      schema: { params: bindingParamsSchema, response: { 200: compoundMapSchema } },
    },
    (request) => getCompoundMap(context.database, getActor(request).compoundId),
  );

  api.put(
    '/compounds/:compoundId/map',
    {
      config: { access: 'admin' },
      schema: {
        params: compoundParamsSchema,
        body: mapUpdateSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await saveCompoundMap(context, getActor(request), request.body);
      return reply.status(204).send();
    },
  );
}
