import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  newNoticeSchema,
  noticeEditSchema,
  noticeQuerySchema,
  staffNoticeDetailSchema,
  staffNoticeParamsSchema,
  staffNoticeSchema,
} from '@homeward/contracts/notices';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { listStaffNotices } from './staff-repository';
import { editNotice, getStaffNotice, publishNotice, withdrawNotice } from './staff-service';

export function registerStaffNoticeRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'customerService' } as const;
  const params = staffNoticeParamsSchema;

  api.get(
    '/compounds/:compoundId/notices',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        querystring: noticeQuerySchema,
        response: { 200: createPageSchema(staffNoticeSchema) },
      },
    },
    (request) => listStaffNotices(context.database, request.params.compoundId, request.query),
  );

  api.post(
    '/compounds/:compoundId/notices',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        body: newNoticeSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => publishNotice(context, getActor(request), request.body),
  );

  api.get(
    '/compounds/:compoundId/notices/:noticeId',
    { config, schema: { params, response: { 200: staffNoticeDetailSchema } } },
    (request) => getStaffNotice(context, request.params),
  );

  api.put(
    '/compounds/:compoundId/notices/:noticeId',
    { config, schema: { params, body: noticeEditSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await editNotice(context, request.params, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/notices/:noticeId/withdraw',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await withdrawNotice(context, request.params);
      return reply.status(204).send();
    },
  );
}
