import { countSchema, createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  faceAlertParamsSchema,
  faceAlertReviewSchema,
  faceAlertSchema,
} from '@homeward/contracts/face-alerts';
import type { ServerContext } from '../../context';
import { requireFound } from '../../http/api-error';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE, sendJpeg } from '../../http/responses';
import { countUnreviewedAlerts, findAlert, listAlerts } from './repository';
import { reviewAlert, viewSnapshot } from './review-service';

export function registerFaceAlertRoutes(api: Api, context: ServerContext): void {
  const { database } = context;
  const config = { access: 'guard' } as const;

  api.get(
    '/compounds/:compoundId/face-alerts',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(faceAlertSchema) },
      },
    },
    ({ params, query }) => listAlerts(database, params.compoundId, query),
  );

  api.get(
    '/compounds/:compoundId/face-alerts/count',
    { config, schema: { params: compoundParamsSchema, response: { 200: countSchema } } },
    ({ params }) => countUnreviewedAlerts(database, params.compoundId),
  );

  api.get(
    '/compounds/:compoundId/face-alerts/:alertId',
    { config, schema: { params: faceAlertParamsSchema, response: { 200: faceAlertSchema } } },
    async ({ params }) => requireFound(await findAlert(database, params), params),
  );

  api.get(
    '/compounds/:compoundId/face-alerts/:alertId/snapshot',
    { config, schema: { params: faceAlertParamsSchema } },
    async (request, reply) =>
      sendJpeg(reply, await viewSnapshot(context, getActor(request), request.params.alertId)),
  );

  api.post(
    '/compounds/:compoundId/face-alerts/:alertId/review',
    {
      config,
      schema: {
        params: faceAlertParamsSchema,
        body: faceAlertReviewSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await reviewAlert(context, getActor(request), request.params.alertId, request.body.verdict);
      return reply.status(204).send();
    },
  );
}
