import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema, idSchema, pageQuerySchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { photoQuerySchema } from '@homeward/contracts/photos';
import {
  newVendorSchema,
  ownProductParamsSchema,
  productDetailSchema,
  productSchema,
  productSubmissionSchema,
  staffProductParamsSchema,
  vendorContentSchema,
  vendorParamsSchema,
  vendorSchema,
} from '@homeward/contracts/shop';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE, sendJpeg } from '../../http/responses';
import {
  addProduct,
  addVendor,
  editProduct,
  editVendor,
  getProduct,
  readProductPhoto,
} from './catalog-service';
import { listProducts } from './product-repository';
import { listVendors } from './vendor-repository';

/** Staff read products through these routes too, with their staff binding. */
export function registerBrowsingRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'activeBinding' } as const;
  const params = ownProductParamsSchema;

  api.get(
    '/bindings/:bindingId/products',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(productSchema) },
      },
    },
    (request) => listProducts(context.database, getActor(request), request.query),
  );

  api.get(
    '/bindings/:bindingId/products/:productId',
    { config, schema: { params, response: { 200: productDetailSchema } } },
    (request) => getProduct(context, getActor(request), request.params.productId),
  );

  api.get(
    '/bindings/:bindingId/products/:productId/photos/:photoId',
    {
      config,
      schema: { params: params.extend({ photoId: idSchema }), querystring: photoQuerySchema },
    },
    async (request, reply) => {
      const photo = { ...request.params, ...request.query };
      return sendJpeg(reply, await readProductPhoto(context, getActor(request), photo));
    },
  );
}

export function registerCatalogRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'customerService' } as const;
  const params = compoundParamsSchema;

  api.get(
    '/compounds/:compoundId/vendors',
    { config, schema: { params, response: { 200: createPageSchema(vendorSchema) } } },
    async (request) => toSinglePage(await listVendors(context.database, request.params.compoundId)),
  );

  api.post(
    '/compounds/:compoundId/vendors',
    { config, schema: { params, body: newVendorSchema, response: CREATED_RECORD_RESPONSE } },
    (request) => addVendor(context, getActor(request), request.body),
  );

  api.put(
    '/compounds/:compoundId/vendors/:vendorId',
    {
      config,
      schema: {
        params: vendorParamsSchema,
        body: vendorContentSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await editVendor(context, getActor(request), request.params.vendorId, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/products',
    {
      config,
      schema: { params, body: productSubmissionSchema, response: CREATED_RECORD_RESPONSE },
    },
    (request) => addProduct(context, getActor(request), request.body),
  );

  api.put(
    '/compounds/:compoundId/products/:productId',
    {
      config,
      schema: {
        params: staffProductParamsSchema,
        body: productSubmissionSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await editProduct(context, getActor(request), request.params.productId, request.body);
      return reply.status(204).send();
    },
  );
}
