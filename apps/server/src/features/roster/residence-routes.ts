import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  residenceContentSchema,
  residenceDetailSchema,
  residenceParamsSchema,
  residenceQuerySchema,
  residenceSchema,
} from '@homeward/contracts/roster';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { listResidences } from './residence-repository';
import { addResidence, editResidence, getResidence, removeResidence } from './residence-service';

const RESIDENCES_PATH = '/compounds/:compoundId/roster/residences';

export function registerResidenceRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'admin' } as const;
  const params = residenceParamsSchema;

  api.get(
    RESIDENCES_PATH,
    {
      config,
      schema: {
        params: compoundParamsSchema,
        querystring: residenceQuerySchema,
        response: { 200: createPageSchema(residenceSchema) },
      },
    },
    (request) => listResidences(context.database, request.params.compoundId, request.query),
  );

  api.post(
    RESIDENCES_PATH,
    {
      config,
      schema: {
        params: compoundParamsSchema,
        body: residenceContentSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => addResidence(context, getActor(request), request.body),
  );

  api.get(
    `${RESIDENCES_PATH}/:residenceId`,
    { config, schema: { params, response: { 200: residenceDetailSchema } } },
    (request) => getResidence(context, getActor(request), request.params.residenceId),
  );

  api.put(
    `${RESIDENCES_PATH}/:residenceId`,
    { config, schema: { params, body: residenceContentSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await editResidence(context, getActor(request), request.params.residenceId, request.body);
      return reply.status(204).send();
    },
  );

  api.delete(
    `${RESIDENCES_PATH}/:residenceId`,
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await removeResidence(context, getActor(request), request.params.residenceId);
      return reply.status(204).send();
    },
  );
}
