import { z } from 'zod';
import { idSchema } from '../common';

const notificationTextSchema = z.object({ title: z.string(), body: z.string() });

/**
 * A notification carries its text in every language, so one payload serves all recipients and an
 * app can show a notification type that is newer than the app.
 */
const notificationContentSchema = z.object({
  type: z.string(),
  text: z.object({ zh: notificationTextSchema, en: notificationTextSchema }),
  /** The compound and the app route that show the notification's subject. */
  compoundId: idSchema,
  path: z.string(),
});
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = notificationContentSchema.extend({ id: idSchema });
export type Notification = z.infer<typeof notificationSchema>;
