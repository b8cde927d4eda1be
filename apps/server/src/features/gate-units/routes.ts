import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { doorReferenceSchema } from '@homeward/contracts/doors';
import {
  gateSiteSchema,
  gateUnitParamsSchema,
  gateUnitSchema,
  pairingCodeSchema,
  pairingRequestSchema,
  pairingResponseSchema,
} from '@homeward/contracts/gate-units';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor, getGateUnit } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import {
  createPairingCode,
  getGateSite,
  listGateUnits,
  pairGateUnit,
  revokeGateUnit,
} from './service';

export function registerGateUnitRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'admin' } as const;

  api.get(
    '/compounds/:compoundId/gate-units',
    {
      config,
      schema: { params: compoundParamsSchema, response: { 200: createPageSchema(gateUnitSchema) } },
    },
    async ({ params }) => toSinglePage(await listGateUnits(context, params.compoundId)),
  );

  api.post(
    '/compounds/:compoundId/gate-units',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        body: doorReferenceSchema,
        response: { 200: pairingCodeSchema },
      },
    },
    (request) => createPairingCode(context, getActor(request), request.body.doorId),
  );

  api.delete(
    '/compounds/:compoundId/gate-units/:gateUnitId',
    { config, schema: { params: gateUnitParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await revokeGateUnit(context, getActor(request), request.params.gateUnitId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/gate-unit/pairings',
    {
      config: { access: 'public' },
      schema: {
        body: pairingRequestSchema,
        response: { 200: pairingResponseSchema },
        security: [],
      },
    },
    (request) => pairGateUnit(context, request.body.pairingCode, request.ip),
  );

  api.get(
    '/gate-unit/site',
    {
      config: { access: 'gateUnit' },
      logLevel: 'warn',
      schema: { response: { 200: gateSiteSchema } },
    },
    (request) => getGateSite(context, getGateUnit(request)),
  );
}
