import { z } from 'zod';
import { createLineSchema, idSchema, timestampSchema } from '../common';

const MAX_PATH_LENGTH = 500;

const notificationTextSchema = z.object({ title: z.string(), body: z.string() });

/**
 * A notification carries its text in every language, so one payload serves all recipients and an
 * app can show a notification type that is newer than the app.
 */
const notificationContentSchema = z.object({
  type: z.string(),
  text: z.object({ zh: notificationTextSchema, en: notificationTextSchema }),
  /** With `compoundId`, it identifies the binding through which the app shows the subject. */
  audience: z.enum(['resident', 'staff']),
  compoundId: idSchema,
  /** The app route of the notification's subject. */
  path: z.string(),
  /** Topics that an open app refetches, which saves a large audience a `dataChanged` event. */
  topics: z.array(z.string()).optional(),
});
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = notificationContentSchema.extend({ id: idSchema });
export type Notification = z.infer<typeof notificationSchema>;

export const receivedNotificationSchema = notificationSchema.extend({
  isUnread: z.boolean(),
  createdAt: timestampSchema,
});
export type ReceivedNotification = z.input<typeof receivedNotificationSchema>;

export const notificationParamsSchema = z.object({ notificationId: idSchema });

export const notificationReadSchema = z.object({
  /** Limits the request to the notifications about one subject. */
  path: createLineSchema(MAX_PATH_LENGTH).optional(),
});
