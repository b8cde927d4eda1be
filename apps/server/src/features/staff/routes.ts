import { compoundBindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  newStaffMemberSchema,
  staffMemberSchema,
  staffUpdateSchema,
} from '@homeward/contracts/staff';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { requireFound } from '../../http/api-error';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { findStaffMember, listStaff } from './repository';
import { addStaffMember, removeStaffMember, updateStaffMember } from './service';

export function registerStaffRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'admin' } as const;
  const params = compoundBindingParamsSchema;

  api.get(
    '/compounds/:compoundId/staff',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        response: { 200: createPageSchema(staffMemberSchema) },
      },
    },
    async (request) => toSinglePage(await listStaff(context.database, request.params.compoundId)),
  );

  api.post(
    '/compounds/:compoundId/staff',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        body: newStaffMemberSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => addStaffMember(context, getActor(request), request.body),
  );

  api.get(
    '/compounds/:compoundId/staff/:bindingId',
    { config, schema: { params, response: { 200: staffMemberSchema } } },
    async (request) =>
      requireFound(await findStaffMember(context.database, request.params), request.params),
  );

  api.put(
    '/compounds/:compoundId/staff/:bindingId',
    { config, schema: { params, body: staffUpdateSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await updateStaffMember(context, getActor(request), request.params.bindingId, request.body);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/compounds/:compoundId/staff/:bindingId',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await removeStaffMember(context, getActor(request), request.params.bindingId);
      return reply.status(204).send();
    },
  );
}
