import type { ServerContext } from '../../context';
import { getSession } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { deleteAccount } from './service';

export function registerAccountDeletionRoutes(api: Api, context: ServerContext): void {
  api.delete(
    '/account',
    { config: { access: 'signedIn' }, schema: { response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deleteAccount(context, getSession(request).userId);
      return reply.status(204).send();
    },
  );
}
