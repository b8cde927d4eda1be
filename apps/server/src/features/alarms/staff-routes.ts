import {
  alarmClosureSchema,
  alarmSummarySchema,
  compoundAlarmParamsSchema,
} from '@homeward/contracts/alarms';
import { createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { listAlarmSummaries } from './history-repository';
import { acceptAlarm, closeAlarm } from './staff-service';

export function registerStaffAlarmRoutes(api: Api, context: ServerContext): void {
  // The service limits staff who are not guards to escalated alarms.
  const config = { access: 'anyStaff' } as const;
  const params = compoundAlarmParamsSchema;

  api.get(
    '/compounds/:compoundId/alarms/closed',
    {
      config: { access: 'guard' },
      schema: {
        params: compoundParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(alarmSummarySchema) },
      },
    },
    (request) =>
      listAlarmSummaries(context.database, { ...request.params, status: 'closed' }, request.query),
  );

  api.post(
    '/compounds/:compoundId/alarms/:alarmId/accept',
    { config, schema: { params, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await acceptAlarm(context, getActor(request), request.params.alarmId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/alarms/:alarmId/close',
    { config, schema: { params, body: alarmClosureSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await closeAlarm(context, getActor(request), request.params.alarmId, request.body);
      return reply.status(204).send();
    },
  );
}
