import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  buildingParamsSchema,
  buildingUpdateSchema,
  newBuildingSchema,
  rosterBuildingSchema,
  unitParamsSchema,
  unitUpdateSchema,
} from '@homeward/contracts/roster';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { toSinglePage } from '../../database/pagination';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { listBuildings } from './building-repository';
import {
  addBuilding,
  addUnit,
  removeBuilding,
  removeUnit,
  renameBuilding,
  renameUnit,
} from './building-service';

const BUILDINGS_PATH = '/compounds/:compoundId/roster/buildings';
const UNIT_PATH = '/compounds/:compoundId/roster/units/:unitId';
const config = { access: 'admin' } as const;

function registerUnitRoutes(api: Api, context: ServerContext): void {
  const schema = { params: unitParamsSchema, response: NO_CONTENT_RESPONSE };

  api.post(
    `${BUILDINGS_PATH}/:buildingId/units`,
    {
      config,
      schema: {
        params: buildingParamsSchema,
        body: unitUpdateSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => addUnit(context, getActor(request), request.params.buildingId, request.body.name),
  );

  api.put(
    UNIT_PATH,
    { config, schema: { ...schema, body: unitUpdateSchema } },
    async (request, reply) => {
      await renameUnit(context, getActor(request), request.params.unitId, request.body.name);
      return reply.status(204).send();
    },
  );

  api.delete(UNIT_PATH, { config, schema }, async (request, reply) => {
    await removeUnit(context, getActor(request), request.params.unitId);
    return reply.status(204).send();
  });
}

export function registerBuildingRoutes(api: Api, context: ServerContext): void {
  const params = compoundParamsSchema;
  const schema = { params: buildingParamsSchema, response: NO_CONTENT_RESPONSE };

  api.get(
    BUILDINGS_PATH,
    { config, schema: { params, response: { 200: createPageSchema(rosterBuildingSchema) } } },
    async (request) =>
      toSinglePage(await listBuildings(context.database, request.params.compoundId)),
  );

  api.post(
    BUILDINGS_PATH,
    { config, schema: { params, body: newBuildingSchema, response: CREATED_RECORD_RESPONSE } },
    (request) => addBuilding(context, getActor(request), request.body),
  );

  api.put(
    `${BUILDINGS_PATH}/:buildingId`,
    { config, schema: { ...schema, body: buildingUpdateSchema } },
    async (request, reply) => {
      await renameBuilding(
        context,
        getActor(request),
        request.params.buildingId,
        request.body.name,
      );
      return reply.status(204).send();
    },
  );

  api.delete(`${BUILDINGS_PATH}/:buildingId`, { config, schema }, async (request, reply) => {
    await removeBuilding(context, getActor(request), request.params.buildingId);
    return reply.status(204).send();
  });

  registerUnitRoutes(api, context);
}
