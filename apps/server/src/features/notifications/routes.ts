import { countSchema, createPageSchema, pageQuerySchema } from '@homeward/contracts/common';
import {
  notificationParamsSchema,
  notificationPreferenceSchema,
  notificationReadSchema,
  receivedNotificationSchema,
} from '@homeward/contracts/notifications';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { requireFound } from '../../http/api-error';
import { getSession } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import { countUnreadNotifications, findNotification, listNotifications } from './inbox-repository';
import { listPreferences, setPreference } from './preference-service';
import { readNotifications } from './service';

export function registerNotificationRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'signedIn' } as const;
  const { database } = context;

  api.get(
    '/notifications',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(receivedNotificationSchema) },
      },
    },
    (request) => listNotifications(database, getSession(request).userId, request.query),
  );

  api.get(
    '/notifications/unread-count',
    { config, schema: { response: { 200: countSchema } } },
    (request) => countUnreadNotifications(database, getSession(request).userId),
  );

  api.get(
    '/notifications/:notificationId',
    {
      config,
      schema: { params: notificationParamsSchema, response: { 200: receivedNotificationSchema } },
    },
    async (request) => {
      const delivery = { ...request.params, userId: getSession(request).userId };
      return requireFound(await findNotification(database, delivery), request.params);
    },
  );

  api.post(
    '/notifications/read',
    { config, schema: { body: notificationReadSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await readNotifications(context, getSession(request).userId, request.body.path);
      return reply.status(204).send();
    },
  );

  api.get(
    '/notification-preferences',
    { config, schema: { response: { 200: createPageSchema(notificationPreferenceSchema) } } },
    async (request) => toSinglePage(await listPreferences(context, getSession(request).userId)),
  );

  api.put(
    '/notification-preferences/:category',
    {
      config,
      schema: {
        params: notificationPreferenceSchema.pick({ category: true }),
        body: notificationPreferenceSchema.pick({ isEmailEnabled: true }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const preference = { ...request.params, ...request.body };
      await setPreference(context, getSession(request).userId, preference);
      return reply.status(204).send();
    },
  );
}
