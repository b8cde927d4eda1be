import { createPageSchema, idSchema, pageQuerySchema } from '@homeward/contracts/common';
import {
  sessionSchema,
  signInCodeRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@homeward/contracts/sessions';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { mapPage } from '../../database/pagination';
import { getSession } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { listUserSessions } from './repository';
import { revokeSession } from './service';
import { sendSignInCode, signInWithCode } from './sign-in-service';

export function registerSessionRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/sign-in-codes',
    {
      config: { access: 'public' },
      schema: { body: signInCodeRequestSchema, response: NO_CONTENT_RESPONSE, security: [] },
    },
    async (request, reply) => {
      await sendSignInCode(context, request.body, request.ip);
      return reply.status(204).send();
    },
  );

  api.post(
    '/sessions',
    {
      config: { access: 'public' },
      schema: { body: signInRequestSchema, response: { 200: signInResponseSchema }, security: [] },
    },
    (request) => signInWithCode(context, request.body),
  );

  api.get(
    '/sessions',
    {
      config: { access: 'signedIn' },
      schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(sessionSchema) } },
    },
    async (request) => {
      const { userId, sessionId } = getSession(request);
      const page = await listUserSessions(context.database, userId, request.query);
      return mapPage(page, (session) => ({ ...session, isCurrent: session.id === sessionId }));
    },
  );

  api.delete(
    '/sessions/current',
    { config: { access: 'signedIn' }, schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await revokeSession(context, getSession(request));
      return reply.status(204).send();
    },
  );

  api.delete(
    '/sessions/:sessionId',
    {
      config: { access: 'signedIn' },
      schema: { params: z.object({ sessionId: idSchema }), response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await revokeSession(context, { ...getSession(request), ...request.params });
      return reply.status(204).send();
    },
  );
}
