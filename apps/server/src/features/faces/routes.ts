import { bindingParamsSchema } from '@homeward/contracts/bindings';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE, sendJpeg } from '../../http/responses';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { deleteFacePhoto, readFacePhoto } from './service';

export function registerFaceRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'ownBinding' } as const;

  api.get(
    '/bindings/:bindingId/face-photo',
    { config, schema: { params: bindingParamsSchema } },
    async ({ params }, reply) => sendJpeg(reply, await readFacePhoto(context, params.bindingId)),
  );

  api.delete(
    '/bindings/:bindingId/face-photo',
    { config, schema: { params: bindingParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const { bindingId, userId } = getActor(request);
      await runTransaction(context, (transaction) => deleteFacePhoto(transaction, bindingId));
      publishDataChanged(context, [userId], ['bindings']);
      return reply.status(204).send();
    },
  );
}
