import type { Feature } from '../../feature';
import { notifyHostsOfEntries } from './entry-notifications';
import { registerVisitorPassRoutes } from './routes';

export const visitorPassesFeature: Feature = {
  registerRoutes: registerVisitorPassRoutes,
  periodicTasks: [{ name: 'notifyHostsOfEntries', intervalMs: 1_000, run: notifyHostsOfEntries }],
};
