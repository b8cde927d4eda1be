import { idSchema } from '@homeward/contracts/common';
import { z } from 'zod';
import type { Api } from '../../http/http-server';

const APP_LINK_PATH = '/app/notifications';

/** The link names the notification, from which the app finds both the binding and the subject. */
export function buildAppLink(publicUrl: string, notificationId: string): string {
  return `${publicUrl}${APP_LINK_PATH}/${notificationId}`;
}

/** Mail and SMS apps make a web link tappable, but not one with the app's own scheme. */
export function registerAppLink(http: Api): void {
  http.get(
    `${APP_LINK_PATH}/:notificationId`,
    {
      config: { access: 'public' },
      schema: { hide: true, params: z.object({ notificationId: idSchema }) },
    },
    ({ params }, reply) => reply.redirect(`homeward://notifications/${params.notificationId}`),
  );
}
