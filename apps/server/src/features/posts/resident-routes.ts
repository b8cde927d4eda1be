import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema, idSchema } from '@homeward/contracts/common';
import { photoQuerySchema } from '@homeward/contracts/photos';
import {
  ownPostParamsSchema,
  postDetailSchema,
  postQuerySchema,
  postSchema,
} from '@homeward/contracts/posts';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE, sendJpeg } from '../../http/responses';
import { joinEvent, leaveEvent } from './attendance-service';
import { getPost, listPosts, readCoverPhoto } from './read-service';

/** Staff read posts through these routes too, with their staff binding. */
export function registerResidentPostRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'activeBinding' } as const;
  const params = ownPostParamsSchema;

  api.get(
    '/bindings/:bindingId/posts',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        querystring: postQuerySchema,
        response: { 200: createPageSchema(postSchema) },
      },
    },
    (request) => listPosts(context, getActor(request), request.query),
  );

  api.get(
    '/bindings/:bindingId/posts/:postId',
    { config, schema: { params, response: { 200: postDetailSchema } } },
    (request) => getPost(context, getActor(request), request.params.postId),
  );

  api.get(
    '/bindings/:bindingId/posts/:postId/photos/:photoId',
    {
      config,
      schema: { params: params.extend({ photoId: idSchema }), querystring: photoQuerySchema },
    },
    async (request, reply) =>
      sendJpeg(
        reply,
        await readCoverPhoto(context, getActor(request), request.params, request.query.size),
      ),
  );

  api.put(
    '/bindings/:bindingId/posts/:postId/attendance',
    { config: { access: 'resident' }, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await joinEvent(context, getActor(request), request.params.postId);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/bindings/:bindingId/posts/:postId/attendance',
    { config: { access: 'resident' }, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await leaveEvent(context, getActor(request), request.params.postId);
      return reply.status(204).send();
    },
  );
}
