import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import {
  newPhoneEntrySchema,
  phoneEntryContentSchema,
  phoneEntryParamsSchema,
  phoneEntrySchema,
} from '@homeward/contracts/phones';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE } from '../../http/responses';
import { listPhoneEntries } from './repository';
import { addPhoneEntry, editPhoneEntry, removePhoneEntry } from './service';

export function registerPhoneRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'customerService' } as const;
  const params = phoneEntryParamsSchema;

  // One page, so that the app holds the whole directory while offline.
  api.get(
    '/bindings/:bindingId/phone-entries',
    {
      config: { access: 'activeBinding' },
      schema: {
        params: bindingParamsSchema,
        response: { 200: createPageSchema(phoneEntrySchema) },
      },
    },
    async (request) =>
      toSinglePage(await listPhoneEntries(context.database, getActor(request).compoundId)),
  );

  api.post(
    '/compounds/:compoundId/phone-entries',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        body: newPhoneEntrySchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => addPhoneEntry(context, getActor(request), request.body),
  );

  api.put(
    '/compounds/:compoundId/phone-entries/:entryId',
    { config, schema: { params, body: phoneEntryContentSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await editPhoneEntry(context, request.params, request.body);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/compounds/:compoundId/phone-entries/:entryId',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await removePhoneEntry(context, request.params);
      return reply.status(204).send();
    },
  );
}
