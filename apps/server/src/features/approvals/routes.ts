import {
  applicationSchema,
  approvalSchema,
  bulkApprovalSchema,
  rejectionSchema,
} from '@homeward/contracts/approvals';
import { compoundBindingParamsSchema } from '@homeward/contracts/bindings';
import { countSchema, createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { requireFound } from '../../http/api-error';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE, sendJpeg } from '../../http/responses';
import { addBlockListMatch, addBlockListMatches } from '../person-lists/face-match-service';
import {
  countApplications,
  findApplication,
  listApplications,
  listRosterMatches,
} from './repository';
import {
  approveApplication,
  approveRosterMatches,
  rejectApplication,
  viewApplicantFacePhoto,
} from './service';

export function registerApprovalRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'customerService' } as const;
  const params = compoundBindingParamsSchema;

  api.get(
    '/compounds/:compoundId/applications',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(applicationSchema) },
      },
    },
    async ({ params: { compoundId }, query }) => {
      const applications = await listApplications(context.database, compoundId, query);
      return addBlockListMatches(context, compoundId, applications);
    },
  );

  api.get(
    '/compounds/:compoundId/applications/count',
    { config, schema: { params: compoundParamsSchema, response: { 200: countSchema } } },
    (request) => countApplications(context.database, request.params.compoundId),
  );

  api.get(
    '/compounds/:compoundId/applications/:bindingId',
    { config, schema: { params, response: { 200: applicationSchema } } },
    async ({ params: key }) => {
      const application = requireFound(await findApplication(context.database, key), key);
      return addBlockListMatch(context, key.compoundId, application);
    },
  );

  api.get(
    '/compounds/:compoundId/applications/:bindingId/face-photo',
    { config, schema: { params } },
    async (request, reply) => {
      const { bindingId } = request.params;
      return sendJpeg(reply, await viewApplicantFacePhoto(context, getActor(request), bindingId));
    },
  );

  api.post(
    '/compounds/:compoundId/applications/:bindingId/approve',
    { config, schema: { params, body: approvalSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await approveApplication(context, getActor(request), request.params.bindingId, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/applications/:bindingId/reject',
    { config, schema: { params, body: rejectionSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const { bindingId } = request.params;
      await rejectApplication(context, getActor(request), bindingId, request.body.reason);
      return reply.status(204).send();
    },
  );
}

export function registerRosterMatchRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'customerService' } as const;
  const params = compoundParamsSchema;

  api.get(
    '/compounds/:compoundId/roster-matches',
    { config, schema: { params, response: { 200: createPageSchema(applicationSchema) } } },
    async ({ params: { compoundId } }) => {
      const matches = await listRosterMatches(context.database, compoundId, context.clock.now());
      return addBlockListMatches(context, compoundId, toSinglePage(matches));
    },
  );

  api.post(
    '/compounds/:compoundId/roster-matches/approve',
    { config, schema: { params, body: bulkApprovalSchema, response: { 200: countSchema } } },
    (request) => approveRosterMatches(context, getActor(request), request.body.bindingIds),
  );
}
