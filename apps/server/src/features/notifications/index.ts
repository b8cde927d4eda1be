import type { Feature } from '../../feature';
import { registerAppLink } from './app-link';
import { EMAIL_JOBS } from './email-jobs';
import { markAcknowledged } from './repository';
import { registerNotificationRoutes } from './routes';

export const notificationsFeature: Feature = {
  registerRoutes: registerNotificationRoutes,
  registerPages: registerAppLink,
  jobs: EMAIL_JOBS,

  async handleClientMessage({ database, clock }, { userId }, message) {
    if (message.type !== 'acknowledge') return;
    await markAcknowledged(
      database,
      { notificationId: message.notificationId, userId },
      clock.now(),
    );
  },
};
