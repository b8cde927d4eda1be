import {
  openEventQuerySchema,
  openEventSchema,
  staffOpenEventSchema,
} from '@homeward/contracts/access';
import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import type { ServerContext } from '../../context';
import type { Api } from '../../http/http-server';
import { getEndsAt } from '../compounds/calendar';
import { getCompoundProfile } from '../compounds/repository';
import { listBindingOpenEvents, listCompoundOpenEvents } from './history-repository';

export function registerHistoryRoutes(api: Api, { database }: ServerContext): void {
  api.get(
    '/bindings/:bindingId/open-events',
    {
      config: { access: 'ownBinding' },
      schema: {
        params: bindingParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(openEventSchema) },
      },
    },
    ({ params, query }) => listBindingOpenEvents(database, params.bindingId, query),
  );

  api.get(
    '/compounds/:compoundId/open-events',
    {
      config: { access: 'guard' },
      schema: {
        params: compoundParamsSchema,
        querystring: openEventQuerySchema,
        response: { 200: createPageSchema(staffOpenEventSchema) },
      },
    },
    async ({ params: { compoundId }, query: { untilDate, ...query } }) => {
      if (!untilDate) return listCompoundOpenEvents(database, compoundId, query);
      const { timeZone } = await getCompoundProfile(database, compoundId);
      return listCompoundOpenEvents(database, compoundId, {
        ...query,
        occurredBefore: getEndsAt(untilDate, timeZone),
      });
    },
  );
}
