import {
  alarmMarkerSchema,
  alarmParamsSchema,
  alarmRequestSchema,
  alarmSchema,
  alarmSummarySchema,
  alarmUpdateSchema,
} from '@homeward/contracts/alarms';
import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor, getSession } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { listAlarmSummaries } from './history-repository';
import { toAlarmMarker } from './rules';
import { raiseAlarm, reportMistake, updateOwnAlarm } from './sender-service';
import { getAlarm } from './service';
import { listCompoundOpenAlarms, listVisibleOpenAlarms, type Viewer } from './viewer-repository';

export function registerAlarmRoutes(api: Api, context: ServerContext): void {
  const { database, clock } = context;
  const activeBinding = { access: 'activeBinding' } as const;
  const signedIn = { access: 'signedIn' } as const;

  function getViewer(request: FastifyRequest): Viewer {
    return { userId: getSession(request).userId, now: clock.now() };
  }

  api.post(
    '/bindings/:bindingId/alarms',
    {
      // `rateLimit` gives the route its own counter, so other requests cannot exhaust it.
      config: { ...activeBinding, rateLimit: {} },
      schema: {
        params: bindingParamsSchema,
        body: alarmRequestSchema,
        response: { 200: alarmSchema },
      },
    },
    async (request) => {
      const sender = getActor(request);
      const { id } = await raiseAlarm(context, sender, request.body);
      return getAlarm(context, sender.userId, id);
    },
  );

  api.get(
    '/bindings/:bindingId/alarms',
    {
      config: activeBinding,
      schema: {
        params: bindingParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(alarmSummarySchema) },
      },
    },
    (request) => listAlarmSummaries(database, request.params, request.query),
  );

  api.get(
    '/bindings/:bindingId/alarm-markers',
    {
      config: activeBinding,
      schema: {
        params: bindingParamsSchema,
        response: { 200: createPageSchema(alarmMarkerSchema) },
      },
    },
    async (request) => {
      const { compoundId } = getActor(request);
      const alarms = await listCompoundOpenAlarms(database, getViewer(request), compoundId);
      return toSinglePage(alarms.map(toAlarmMarker));
    },
  );

  api.get(
    '/alarms/open',
    { config: signedIn, schema: { response: { 200: createPageSchema(alarmSchema) } } },
    async (request) => toSinglePage(await listVisibleOpenAlarms(database, getViewer(request))),
  );

  api.get(
    '/alarms/:alarmId',
    { config: signedIn, schema: { params: alarmParamsSchema, response: { 200: alarmSchema } } },
    (request) => getAlarm(context, getSession(request).userId, request.params.alarmId),
  );

  api.patch(
    '/alarms/:alarmId',
    {
      config: signedIn,
      schema: { params: alarmParamsSchema, body: alarmUpdateSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      const { userId } = getSession(request);
      await updateOwnAlarm(context, userId, request.params.alarmId, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/alarms/:alarmId/mistake-report',
    { config: signedIn, schema: { params: alarmParamsSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await reportMistake(context, getSession(request).userId, request.params.alarmId);
      return reply.status(204).send();
    },
  );
}
