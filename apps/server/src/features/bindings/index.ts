import { minutesToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { sendExpiryReminders } from './expiry-reminders';
import { registerBindingRoutes } from './routes';

export const bindingsFeature: Feature = {
  registerRoutes: registerBindingRoutes,
  periodicTasks: [
    {
      name: 'sendExpiryReminders',
      intervalMs: minutesToMilliseconds(15),
      run: sendExpiryReminders,
    },
  ],
};
