import { bindingParamsSchema, statusChangeSchema } from '@homeward/contracts/bindings';
import { createPageSchema } from '@homeward/contracts/common';
import {
  householdMemberDetailSchema,
  householdMemberSchema,
  memberParamsSchema,
  memberUpdateSchema,
  newMemberSchema,
} from '@homeward/contracts/household';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getResident } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { getMember, listMembers } from './query-service';
import { addMember, changeMemberStatus, setLivesInResidence, updateMember } from './service';

export function registerHouseholdRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'resident' } as const;

  api.get(
    '/bindings/:bindingId/members',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        response: { 200: createPageSchema(householdMemberSchema) },
      },
    },
    async (request) => toSinglePage(await listMembers(context, getResident(request))),
  );

  api.post(
    '/bindings/:bindingId/members',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        body: newMemberSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => addMember(context, getResident(request), request.body),
  );

  api.get(
    '/bindings/:bindingId/members/:memberId',
    {
      config,
      schema: { params: memberParamsSchema, response: { 200: householdMemberDetailSchema } },
    },
    (request) => getMember(context, getResident(request), request.params.memberId),
  );

  api.put(
    '/bindings/:bindingId/members/:memberId',
    {
      config,
      schema: {
        params: memberParamsSchema,
        body: memberUpdateSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await updateMember(context, getResident(request), request.params.memberId, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/bindings/:bindingId/members/:memberId/status-changes',
    {
      config,
      schema: {
        params: memberParamsSchema,
        body: statusChangeSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await changeMemberStatus(
        context,
        getResident(request),
        request.params.memberId,
        request.body.action,
      );
      return reply.status(204).send();
    },
  );

  api.put(
    '/bindings/:bindingId/occupancy',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        body: householdMemberDetailSchema.pick({ livesInResidence: true }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await setLivesInResidence(context, getResident(request), request.body.livesInResidence);
      return reply.status(204).send();
    },
  );
}
