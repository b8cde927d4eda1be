import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { faceEnrollmentSchema } from '@homeward/contracts/face-enrollments';
import { faceSubmissionSchema } from '@homeward/contracts/faces';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { getFaceEnrollment, submitFacePhoto, withdrawFaceConsent } from './resident-service';

export function registerResidentEnrollmentRoutes(api: Api, context: ServerContext): void {
  const params = bindingParamsSchema;

  api.get(
    '/bindings/:bindingId/face-enrollment',
    {
      config: { access: 'ownBinding' },
      schema: { params, response: { 200: faceEnrollmentSchema } },
    },
    (request) => getFaceEnrollment(context, request.params.bindingId),
  );

  api.put(
    '/bindings/:bindingId/face-photo',
    {
      config: { access: 'resident' },
      schema: { params, body: faceSubmissionSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await submitFacePhoto(context, getActor(request), request.body);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/bindings/:bindingId/face-photo',
    { config: { access: 'ownBinding' }, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await withdrawFaceConsent(context, getActor(request));
      return reply.status(204).send();
    },
  );
}
