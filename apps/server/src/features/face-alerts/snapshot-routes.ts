import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { snapshotMatchingSchema } from '@homeward/contracts/face-alerts';
import { MAX_PHOTO_BYTES } from '@homeward/contracts/photos';
import type { ServerContext } from '../../context';
import { getActor, getGateUnit } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { FILE_UPLOAD_SCHEMA, readUploadedFile } from '../../http/uploads';
import { getSnapshotMatching } from './setting-repository';
import { matchSnapshot, setSnapshotMatching } from './snapshot-service';

export function registerSnapshotRoutes(api: Api, context: ServerContext): void {
  const params = compoundParamsSchema;

  api.post(
    '/gate-unit/snapshots',
    {
      config: { access: 'gateUnit' },
      schema: { ...FILE_UPLOAD_SCHEMA, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      const snapshot = await readUploadedFile(request, MAX_PHOTO_BYTES, 'photoTooLarge');
      await matchSnapshot(context, getGateUnit(request), snapshot);
      return reply.status(204).send();
    },
  );

  api.get(
    '/compounds/:compoundId/snapshot-matching',
    { config: { access: 'guard' }, schema: { params, response: { 200: snapshotMatchingSchema } } },
    (request) => getSnapshotMatching(context.database, request.params.compoundId),
  );

  api.put(
    '/compounds/:compoundId/snapshot-matching',
    {
      config: { access: 'admin' },
      schema: { params, body: snapshotMatchingSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await setSnapshotMatching(context, getActor(request), request.body);
      return reply.status(204).send();
    },
  );
}
