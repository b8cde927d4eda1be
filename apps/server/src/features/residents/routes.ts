import { compoundBindingParamsSchema, statusChangeSchema } from '@homeward/contracts/bindings';
import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  residentDetailSchema,
  residentSchema,
  residentSearchQuerySchema,
  residentUpdateSchema,
} from '@homeward/contracts/residents';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { changeResidentStatus, getResident, listResidents, updateResident } from './service';

export function registerResidentRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'customerService' } as const;
  const params = compoundBindingParamsSchema;

  api.get(
    '/compounds/:compoundId/residents',
    {
      // A guard picks a resident for the block list.
      config: { access: ['customerService', 'guard'] },
      schema: {
        params: compoundParamsSchema,
        querystring: residentSearchQuerySchema,
        response: { 200: createPageSchema(residentSchema) },
      },
    },
    (request) => listResidents(context, request.params.compoundId, request.query),
  );

  api.get(
    '/compounds/:compoundId/residents/:bindingId',
    { config, schema: { params, response: { 200: residentDetailSchema } } },
    (request) => getResident(context, request.params),
  );

  api.put(
    '/compounds/:compoundId/residents/:bindingId',
    { config, schema: { params, body: residentUpdateSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await updateResident(context, getActor(request), request.params.bindingId, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/residents/:bindingId/status-changes',
    { config, schema: { params, body: statusChangeSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const { bindingId } = request.params;
      await changeResidentStatus(context, getActor(request), bindingId, request.body.action);
      return reply.status(204).send();
    },
  );
}
