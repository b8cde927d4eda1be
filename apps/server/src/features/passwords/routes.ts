import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { ownPasswordSchema } from '@homeward/contracts/passwords';
import type { ServerContext } from '../../context';
import { getResident } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { getOwnPassword } from './service';

export function registerPasswordRoutes(api: Api, context: ServerContext): void {
  const options = {
    config: { access: 'resident' },
    schema: { params: bindingParamsSchema, response: { 200: ownPasswordSchema } },
  } as const;

  api.get('/bindings/:bindingId/password', options, (request) =>
    getOwnPassword(context, getResident(request), { shouldRegenerate: false }),
  );

  api.post('/bindings/:bindingId/password', options, (request) =>
    getOwnPassword(context, getResident(request), { shouldRegenerate: true }),
  );
}
