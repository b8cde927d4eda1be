import { createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  attendeeSchema,
  newPostSchema,
  postContentSchema,
  staffPostParamsSchema,
} from '@homeward/contracts/posts';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { listAttendees } from './attendee-repository';
import { editPost, publishPost, withdrawPost } from './staff-service';

export function registerStaffPostRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'customerService' } as const;
  const params = staffPostParamsSchema;

  api.post(
    '/compounds/:compoundId/posts',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        body: newPostSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => publishPost(context, getActor(request), request.body),
  );

  api.put(
    '/compounds/:compoundId/posts/:postId',
    { config, schema: { params, body: postContentSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await editPost(context, getActor(request), request.params.postId, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/posts/:postId/withdraw',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await withdrawPost(context, getActor(request), request.params.postId);
      return reply.status(204).send();
    },
  );

  api.get(
    '/compounds/:compoundId/posts/:postId/attendees',
    {
      config,
      schema: {
        params,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(attendeeSchema) },
      },
    },
    (request) => listAttendees(context.database, request.params, request.query),
  );
}
