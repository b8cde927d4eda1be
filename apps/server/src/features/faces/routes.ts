import { bindingParamsSchema } from '@homeward/contracts/bindings';
import type { ServerContext } from '../../context';
import type { Api } from '../../http/http-server';
import { sendJpeg } from '../../http/responses';
import { readFacePhoto } from './service';

export function registerFaceRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/bindings/:bindingId/face-photo',
    { config: { access: 'ownBinding' }, schema: { params: bindingParamsSchema } },
    async ({ params }, reply) => sendJpeg(reply, await readFacePhoto(context, params.bindingId)),
  );
}
