import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { countSchema, createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  newOrderSchema,
  orderQuerySchema,
  orderSchema,
  ownOrderParamsSchema,
  staffOrderParamsSchema,
} from '@homeward/contracts/shop';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { countOrdersToDeliver, listOrders } from './order-repository';
import { cancelOrder, deliverOrder, getOrder, placeOrder } from './order-service';

const LIST_SCHEMA = {
  querystring: orderQuerySchema,
  response: { 200: createPageSchema(orderSchema) },
};

export function registerBuyerRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'resident' } as const;
  const params = ownOrderParamsSchema;

  api.post(
    '/bindings/:bindingId/orders',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        body: newOrderSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => placeOrder(context, getActor(request), request.body),
  );

  api.get(
    '/bindings/:bindingId/orders',
    { config, schema: { ...LIST_SCHEMA, params: bindingParamsSchema } },
    (request) => listOrders(context.database, getActor(request), request.query),
  );

  api.get(
    '/bindings/:bindingId/orders/:orderId',
    { config, schema: { params, response: { 200: orderSchema } } },
    (request) => getOrder(context, getActor(request), request.params.orderId),
  );

  api.post(
    '/bindings/:bindingId/orders/:orderId/cancel',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await cancelOrder(context, getActor(request), request.params.orderId);
      return reply.status(204).send();
    },
  );
}

export function registerDeliveryRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'customerService' } as const;
  const params = staffOrderParamsSchema;

  api.get(
    '/compounds/:compoundId/orders',
    { config, schema: { ...LIST_SCHEMA, params: compoundParamsSchema } },
    (request) => listOrders(context.database, getActor(request), request.query),
  );

  api.get(
    '/compounds/:compoundId/orders/count',
    { config, schema: { params: compoundParamsSchema, response: { 200: countSchema } } },
    (request) => countOrdersToDeliver(context.database, request.params.compoundId),
  );

  api.post(
    '/compounds/:compoundId/orders/:orderId/deliver',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await deliverOrder(context, getActor(request), request.params.orderId);
      return reply.status(204).send();
    },
  );
}
