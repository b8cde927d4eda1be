import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { qrKeySchema } from '@homeward/contracts/qr-codes';
import type { ServerContext } from '../../context';
import type { Api } from '../../http/http-server';
import { getQrKeyVersion } from '../bindings/qr-key-repository';
import { deriveQrKey } from './tokens';

export function registerQrCodeRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/bindings/:bindingId/qr-key',
    {
      config: { access: 'activeBinding' },
      schema: { params: bindingParamsSchema, response: { 200: qrKeySchema } },
    },
    async ({ params }) => ({
      key: deriveQrKey(context, await getQrKeyVersion(context.database, params.bindingId)),
      serverTime: context.clock.now(),
    }),
  );
}
