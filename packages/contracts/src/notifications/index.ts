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
  /** With `compoundId`, it identifies the binding through which the app shows the subject. */
  audience: z.enum(['resident', 'staff']),
  compoundId: idSchema,
  /** The app route of the notification's subject. */
  path: z.string(),
});
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = notificationContentSchema.extend({ id: idSchema });
export type Notification = z.infer<typeof notificationSchema>;
