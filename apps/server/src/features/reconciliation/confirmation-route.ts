import { confirmationResponseSchema, confirmationSchema } from '@homeward/contracts/reconciliation';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Api } from '../../http/http-server';
import { applyConfirmation } from './confirmation-service';
import { requireValidSignature } from './signatures';

export function registerConfirmationRoute(api: Api, context: ServerContext): void {
  api.post(
    '/payment-confirmations',
    {
      config: { access: 'public' },
      schema: {
        description: 'A payment terminal reports a result. X-Signature authenticates the request.',
        security: [],
        headers: z.looseObject({ 'x-signature': z.string().optional() }),
        body: confirmationSchema,
        response: { 200: confirmationResponseSchema },
      },
    },
    async ({ body, headers }) => {
      await requireValidSignature(context, body, headers['x-signature']);
      return { result: await applyConfirmation(context, body) };
    },
  );
}
