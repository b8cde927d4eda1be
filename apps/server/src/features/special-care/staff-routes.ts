import { compoundBindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  careFlagRequestSchema,
  careFlagSchema,
  careStateSchema,
  welfareCheckClosureSchema,
  welfareCheckParamsSchema,
  welfareCheckSchema,
} from '@homeward/contracts/special-care';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { listCareFlags } from './flag-repository';
import { getCareState, removeCareFlag, saveCareFlag } from './flag-service';
import { listClosedWelfareChecks, listOpenWelfareChecks } from './welfare-check-repository';
import { closeWelfareCheck, getWelfareCheck } from './welfare-check-service';

const config = { access: 'customerService' } as const;
const listSchema = { params: compoundParamsSchema, querystring: pageQuerySchema };

export function registerCareFlagRoutes(api: Api, context: ServerContext): void {
  const { database, clock } = context;
  const params = compoundBindingParamsSchema;

  api.get(
    '/compounds/:compoundId/care-flags',
    { config, schema: { ...listSchema, response: { 200: createPageSchema(careFlagSchema) } } },
    (request) => listCareFlags(database, request.params.compoundId, clock.now(), request.query),
  );

  api.get(
    '/compounds/:compoundId/care-flags/:bindingId',
    { config, schema: { params, response: { 200: careStateSchema } } },
    (request) => getCareState(context, request.params),
  );

  api.put(
    '/compounds/:compoundId/care-flags/:bindingId',
    { config, schema: { params, body: careFlagRequestSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await saveCareFlag(context, getActor(request), request.params, request.body);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/compounds/:compoundId/care-flags/:bindingId',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await removeCareFlag(context, getActor(request), request.params);
      return reply.status(204).send();
    },
  );
}

export function registerWelfareCheckRoutes(api: Api, context: ServerContext): void {
  const { database } = context;
  const params = welfareCheckParamsSchema;
  const pageResponse = { 200: createPageSchema(welfareCheckSchema) };

  api.get(
    '/compounds/:compoundId/welfare-checks/open',
    { config, schema: { params: compoundParamsSchema, response: pageResponse } },
    async (request) =>
      toSinglePage(await listOpenWelfareChecks(database, request.params.compoundId)),
  );

  api.get(
    '/compounds/:compoundId/welfare-checks/closed',
    { config, schema: { ...listSchema, response: pageResponse } },
    (request) => listClosedWelfareChecks(database, request.params.compoundId, request.query),
  );

  api.get(
    '/compounds/:compoundId/welfare-checks/:welfareCheckId',
    { config, schema: { params, response: { 200: welfareCheckSchema } } },
    (request) => getWelfareCheck(context, request.params),
  );

  api.post(
    '/compounds/:compoundId/welfare-checks/:welfareCheckId/close',
    { config, schema: { params, body: welfareCheckClosureSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await closeWelfareCheck(context, getActor(request), request.params, request.body.note);
      return reply.status(204).send();
    },
  );
}
