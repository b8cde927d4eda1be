import {
  moveOutSchema,
  newResidentSchema,
  residenceParamsSchema,
  saleSchema,
} from '@homeward/contracts/roster';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { addResident, recordMoveOut, recordSale } from './occupancy-service';

const RESIDENCE_PATH = '/compounds/:compoundId/roster/residences/:residenceId';

export function registerOccupancyRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'admin' } as const;
  const params = residenceParamsSchema;

  api.post(
    `${RESIDENCE_PATH}/members`,
    {
      config,
      schema: {
        params,
        body: newResidentSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => addResident(context, getActor(request), request.params.residenceId, request.body),
  );

  api.post(
    `${RESIDENCE_PATH}/move-outs`,
    { config, schema: { params, body: moveOutSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const { residenceId } = request.params;
      await recordMoveOut(context, getActor(request), residenceId, request.body.bindingIds);
      return reply.status(204).send();
    },
  );

  api.post(
    `${RESIDENCE_PATH}/sales`,
    { config, schema: { params, body: saleSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const { residenceId } = request.params;
      await recordSale(context, getActor(request), residenceId, request.body.newOwners);
      return reply.status(204).send();
    },
  );
}
