import { callParamsSchema, callRequestSchema, gateCallSchema } from '@homeward/contracts/calls';
import { MAX_PHOTO_BYTES } from '@homeward/contracts/photos';
import type { ServerContext } from '../../context';
import { getGateUnit } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { FILE_UPLOAD_SCHEMA, readUploadedFile } from '../../http/uploads';
import { attachSnapshot, requireOwnCall, startCall } from './gate-service';
import { changeCall, endCall } from './lifecycle-service';
import { toGateCall } from './views';

export function registerGateCallRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'gateUnit' } as const;
  const params = callParamsSchema;

  api.post(
    '/gate-unit/calls',
    { config, schema: { body: callRequestSchema, response: { 200: gateCallSchema } } },
    async (request) =>
      toGateCall(context, await startCall(context, getGateUnit(request), request.body)),
  );

  api.get(
    '/gate-unit/calls/:callId',
    { config, schema: { params, response: { 200: gateCallSchema } } },
    async (request) =>
      toGateCall(
        context,
        await requireOwnCall(context, getGateUnit(request), request.params.callId),
      ),
  );

  api.post(
    '/gate-unit/calls/:callId/end',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const call = await requireOwnCall(context, getGateUnit(request), request.params.callId);
      await changeCall(context, call.id, endCall);
      return reply.status(204).send();
    },
  );

  api.post(
    '/gate-unit/calls/:callId/snapshot',
    { config, schema: { ...FILE_UPLOAD_SCHEMA, params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const call = await requireOwnCall(context, getGateUnit(request), request.params.callId);
      await attachSnapshot(
        context,
        call.id,
        await readUploadedFile(request, MAX_PHOTO_BYTES, 'photoTooLarge'),
      );
      return reply.status(204).send();
    },
  );
}
