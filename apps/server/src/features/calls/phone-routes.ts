import { bindingParamsSchema } from '@homeward/contracts/bindings';
import {
  callAnswerSchema,
  callParamsSchema,
  callRecordSchema,
  incomingCallSchema,
} from '@homeward/contracts/calls';
import { createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getSession } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE, sendJpeg } from '../../http/responses';
import { readPhoto } from '../photos/service';
import {
  answerCall,
  leaveCall,
  listCallRecords,
  listIncomingCalls,
  requireSnapshotPhotoId,
} from './phone-service';

export function registerPhoneCallRoutes(api: Api, context: ServerContext): void {
  // A call rings through any of the user's bindings. Each service checks the call's participants.
  const config = { access: 'signedIn' } as const;
  const params = callParamsSchema;

  api.get(
    '/calls',
    { config, schema: { response: { 200: createPageSchema(incomingCallSchema) } } },
    async (request) => toSinglePage(await listIncomingCalls(context, getSession(request).userId)),
  );

  api.post(
    '/calls/:callId/answer',
    { config, schema: { params, body: callAnswerSchema, response: { 200: incomingCallSchema } } },
    (request) =>
      answerCall(
        context,
        { ...request.params, userId: getSession(request).userId },
        request.body.peerId,
      ),
  );

  api.post(
    '/calls/:callId/leave',
    { config, schema: { params, body: callAnswerSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await leaveCall(
        context,
        { ...request.params, userId: getSession(request).userId },
        request.body.peerId,
      );
      return reply.status(204).send();
    },
  );

  api.get('/calls/:callId/snapshot', { config, schema: { params } }, async (request, reply) => {
    const photoId = await requireSnapshotPhotoId(context, {
      ...request.params,
      userId: getSession(request).userId,
    });
    return sendJpeg(reply, await readPhoto(context, photoId));
  });

  api.get(
    '/bindings/:bindingId/calls',
    {
      config: { access: 'activeBinding' },
      schema: {
        params: bindingParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(callRecordSchema) },
      },
    },
    (request) => listCallRecords(context, request.params.bindingId, request.query),
  );
}
