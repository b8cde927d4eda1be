import {
  accountSchema,
  accountUpdateSchema,
  emailCodeRequestSchema,
  emailConfirmationSchema,
} from '@homeward/contracts/accounts';
import type { ServerContext } from '../../context';
import { getSession } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { getAccount } from './repository';
import { confirmEmail, sendEmailCode, updateAccount } from './service';

export function registerAccountRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'signedIn' } as const;
  const response = { 200: accountSchema };

  api.get('/account', { config, schema: { response } }, (request) =>
    getAccount(context.database, getSession(request).userId),
  );

  api.patch('/account', { config, schema: { body: accountUpdateSchema, response } }, (request) =>
    updateAccount(context, getSession(request).userId, request.body),
  );

  api.post(
    '/account/email-codes',
    { config, schema: { body: emailCodeRequestSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await sendEmailCode(context, getSession(request).userId, request.body.email);
      return reply.status(204).send();
    },
  );

  api.put(
    '/account/email',
    { config, schema: { body: emailConfirmationSchema, response } },
    (request) => confirmEmail(context, getSession(request).userId, request.body),
  );

  api.delete('/account/email', { config, schema: { response } }, (request) =>
    updateAccount(context, getSession(request).userId, { email: null }),
  );
}
