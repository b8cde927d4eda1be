import { createPageSchema, idSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  allowEntrySchema,
  blockEntrySchema,
  personEntryDetailSchema,
  personEntryParamsSchema,
  personEntrySchema,
  personListQuerySchema,
} from '@homeward/contracts/person-lists';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE, sendJpeg } from '../../http/responses';
import { viewEntryPhoto } from './photo-service';
import { getEntry, listEntries } from './query-service';
import { blockPerson, removeEntry, saveAllowEntry } from './service';

export function registerPersonListRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'guard' } as const;

  api.get(
    '/compounds/:compoundId/person-entries',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        querystring: personListQuerySchema,
        response: { 200: createPageSchema(personEntrySchema) },
      },
    },
    ({ params, query }) => listEntries(context, params.compoundId, query),
  );

  api.get(
    '/compounds/:compoundId/person-entries/:entryId',
    {
      config,
      schema: { params: personEntryParamsSchema, response: { 200: personEntryDetailSchema } },
    },
    ({ params }) => getEntry(context, params),
  );

  api.get(
    '/compounds/:compoundId/person-entries/:entryId/photos/:photoId',
    {
      // Approvals shows the photo beside that of a resident who resembles it.
      config: { access: ['guard', 'customerService'] },
      schema: { params: personEntryParamsSchema.extend({ photoId: idSchema }) },
    },
    async (request, reply) =>
      sendJpeg(reply, await viewEntryPhoto(context, getActor(request), request.params)),
  );

  api.delete(
    '/compounds/:compoundId/person-entries/:entryId',
    { config, schema: { params: personEntryParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await removeEntry(context, getActor(request), request.params.entryId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/block-list',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        body: blockEntrySchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => blockPerson(context, getActor(request), request.body),
  );

  api.post(
    '/compounds/:compoundId/allow-list',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        body: allowEntrySchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => saveAllowEntry(context, getActor(request), request.body),
  );

  api.put(
    '/compounds/:compoundId/allow-list/:entryId',
    {
      config,
      schema: {
        params: personEntryParamsSchema,
        body: allowEntrySchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => saveAllowEntry(context, getActor(request), request.body, request.params.entryId),
  );
}
