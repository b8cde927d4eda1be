import {
  cameraParamsSchema,
  cameraSchema,
  cameraUpdateSchema,
  cameraViewSchema,
  newCameraSchema,
} from '@homeward/contracts/cameras';
import { createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { ApiError, requireFound } from '../../http/api-error';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { findCamera, listCameras } from './repository';
import { addCamera, removeCamera, updateCamera } from './service';
import { isStreamTokenValid, openCameraView } from './viewing-service';

/** The body of MediaMTX's HTTP authentication request. */
const gatewayRequestSchema = z.object({ action: z.string(), path: z.string(), query: z.string() });

export function registerCameraRoutes(api: Api, context: ServerContext): void {
  const [guard, admin] = [{ access: 'guard' }, { access: 'admin' }] as const;
  const params = cameraParamsSchema;
  const response = { 200: cameraSchema };

  api.get(
    '/compounds/:compoundId/cameras',
    {
      config: guard,
      schema: {
        params: compoundParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(cameraSchema) },
      },
    },
    (request) => listCameras(context.database, request.params.compoundId, request.query),
  );

  api.get(
    '/compounds/:compoundId/cameras/:cameraId',
    { config: guard, schema: { params, response } },
    async (request) =>
      requireFound(await findCamera(context.database, request.params), request.params),
  );

  api.post(
    '/compounds/:compoundId/cameras/:cameraId/views',
    { config: guard, schema: { params, response: { 200: cameraViewSchema } } },
    (request) => openCameraView(context, getActor(request), request.params.cameraId),
  );

  api.post(
    '/compounds/:compoundId/cameras',
    { config: admin, schema: { params: compoundParamsSchema, body: newCameraSchema, response } },
    (request) => addCamera(context, getActor(request), request.body),
  );

  api.put(
    '/compounds/:compoundId/cameras/:cameraId',
    { config: admin, schema: { params, body: cameraUpdateSchema, response } },
    (request) => updateCamera(context, getActor(request), request.params.cameraId, request.body),
  );

  api.delete(
    '/compounds/:compoundId/cameras/:cameraId',
    { config: admin, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await removeCamera(context, getActor(request), request.params.cameraId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/camera-gateway/authorizations',
    // The gateway calls it from one address, for every segment of every viewer.
    {
      config: { access: 'public', rateLimit: false },
      logLevel: 'warn',
      schema: { body: gatewayRequestSchema, response: NO_CONTENT_RESPONSE, security: [] },
    },
    async ({ body: { action, path, query } }, reply) => {
      const token = new URLSearchParams(query).get('token') ?? '';
      if (action !== 'read' || !(await isStreamTokenValid(context, path, token))) {
        throw new ApiError('unauthenticated', 'query has no valid token for this path and action');
      }
      return reply.status(204).send();
    },
  );
}
