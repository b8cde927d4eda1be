import { billDetailSchema, ownBillParamsSchema } from '@homeward/contracts/bills';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { getPageLanguage, pageQuerystringSchema, sendPage } from '../../http/page';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { pageTokenParamsSchema, verifyPageToken } from '../bills/page-links';
import { getBill } from '../bills/read-service';
import { renderCheckoutPage } from './checkout-page';
import { findCheckout } from './repository';
import { cancelPayment, startPayment } from './service';

export function registerPaymentRoutes(api: Api, context: ServerContext): void {
  const path = '/bindings/:bindingId/bills/:billId/payment';
  const config = { access: 'resident' } as const;
  const params = ownBillParamsSchema;

  api.put(
    path,
    { config, schema: { params, response: { 200: billDetailSchema } } },
    async (request) => {
      await startPayment(context, getActor(request), request.params.billId);
      return getBill(context, getActor(request), request.params.billId);
    },
  );

  api.delete(
    path,
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await cancelPayment(context, getActor(request), request.params.billId);
      return reply.status(204).send();
    },
  );
}

export function registerCheckoutPage(http: Api, context: ServerContext): void {
  http.get(
    '/checkout/:token',
    {
      config: { access: 'public' },
      schema: {
        hide: true,
        params: pageTokenParamsSchema,
        querystring: pageQuerystringSchema.extend({ isLargeText: z.stringbool().optional() }),
      },
    },
    async (request, reply) => {
      const paymentId = verifyPageToken(context, 'checkout', request.params.token);
      const checkout = paymentId ? await findCheckout(context.database, paymentId) : undefined;
      return sendPage(reply.status(checkout ? 200 : 404), {
        ...renderCheckoutPage(checkout, getPageLanguage(request)),
        isLargeText: request.query.isLargeText,
      });
    },
  );
}
