import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import {
  passParamsSchema,
  passRequestSchema,
  visitorPassDetailSchema,
  visitorPassSchema,
} from '@homeward/contracts/visitor-passes';
import type { ServerContext } from '../../context';
import { getResident } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { createPass, getPass, listPasses, revokePass } from './service';

export function registerVisitorPassRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'resident' } as const;

  api.get(
    '/bindings/:bindingId/visitor-passes',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(visitorPassSchema) },
      },
    },
    ({ params, query }) => listPasses(context, params.bindingId, query),
  );

  api.post(
    '/bindings/:bindingId/visitor-passes',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        body: passRequestSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => createPass(context, getResident(request), request.body),
  );

  api.get(
    '/bindings/:bindingId/visitor-passes/:passId',
    { config, schema: { params: passParamsSchema, response: { 200: visitorPassDetailSchema } } },
    ({ params }) => getPass(context, params),
  );

  api.post(
    '/bindings/:bindingId/visitor-passes/:passId/revoke',
    { config, schema: { params: passParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await revokePass(context, getResident(request), request.params.passId);
      return reply.status(204).send();
    },
  );
}
