import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { compoundMapSchema } from '@homeward/contracts/maps';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { getCompoundMap } from './repository';

export function registerMapRoutes(api: Api, { database }: ServerContext): void {
  api.get(
    '/bindings/:bindingId/map',
    {
      config: { access: 'activeBinding' },
      schema: { params: bindingParamsSchema, response: { 200: compoundMapSchema } },
    },
    (request) => getCompoundMap(database, getActor(request).compoundId),
  );
}
