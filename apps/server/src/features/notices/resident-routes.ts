import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { countSchema, createPageSchema } from '@homeward/contracts/common';
import {
  noticeDetailSchema,
  noticeQuerySchema,
  noticeSchema,
  ownNoticeParamsSchema,
} from '@homeward/contracts/notices';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { countUnreadNotices, listNotices, type Reader } from './resident-repository';
import { getNotice, markNoticeRead } from './resident-service';

export function registerResidentNoticeRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'resident' } as const;
  const params = ownNoticeParamsSchema;

  function getReader(request: FastifyRequest): Reader {
    return { ...getActor(request), now: context.clock.now() };
  }

  api.get(
    '/bindings/:bindingId/notices',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        querystring: noticeQuerySchema,
        response: { 200: createPageSchema(noticeSchema) },
      },
    },
    (request) => listNotices(context.database, getReader(request), request.query),
  );

  api.get(
    '/bindings/:bindingId/notices/unread-count',
    { config, schema: { params: bindingParamsSchema, response: { 200: countSchema } } },
    (request) => countUnreadNotices(context.database, getReader(request)),
  );

  api.get(
    '/bindings/:bindingId/notices/:noticeId',
    { config, schema: { params, response: { 200: noticeDetailSchema } } },
    (request) => getNotice(context, getReader(request), request.params.noticeId),
  );

  api.put(
    '/bindings/:bindingId/notices/:noticeId/read',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await markNoticeRead(context, getReader(request), request.params.noticeId);
      return reply.status(204).send();
    },
  );
}
