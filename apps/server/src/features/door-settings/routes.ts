import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  connectionTestResultSchema,
  connectionTestSchema,
  doorParamsSchema,
  doorRemovalSchema,
  doorSettingsSchema,
  doorUpdateSchema,
  newDoorSchema,
} from '@homeward/contracts/door-settings';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { testConnection } from './connection-service';
import { requireDoorRow, toDoorSettings } from './query-service';
import { listDoorRows } from './repository';
import { addDoor, editDoor, removeDoor } from './service';

export function registerDoorSettingsRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'admin' } as const;

  api.get(
    '/compounds/:compoundId/door-settings',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        response: { 200: createPageSchema(doorSettingsSchema) },
      },
    },
    async ({ params }) => {
      const doors = await listDoorRows(context.database, params.compoundId);
      return toSinglePage(doors.map((door) => toDoorSettings(context, door)));
    },
  );

  api.post(
    '/compounds/:compoundId/door-settings',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        body: newDoorSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => addDoor(context, getActor(request), request.body),
  );

  api.get(
    '/compounds/:compoundId/door-settings/:doorId',
    { config, schema: { params: doorParamsSchema, response: { 200: doorSettingsSchema } } },
    async ({ params }) =>
      toDoorSettings(context, await requireDoorRow(context, params.compoundId, params.doorId)),
  );

  api.put(
    '/compounds/:compoundId/door-settings/:doorId',
    {
      config,
      schema: { params: doorParamsSchema, body: doorUpdateSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await editDoor(context, getActor(request), request.params.doorId, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/door-settings/:doorId/remove',
    {
      config,
      schema: { params: doorParamsSchema, body: doorRemovalSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await removeDoor(context, getActor(request), request.params.doorId, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/connection-tests',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        body: connectionTestSchema,
        response: { 200: connectionTestResultSchema },
      },
    },
    async ({ params, body }) => ({
      health: await testConnection(context, params.compoundId, body),
    }),
  );
}
