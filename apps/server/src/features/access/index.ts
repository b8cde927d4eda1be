import type { Feature } from '../../feature';
import { timeOutAbandonedEvents } from './open-service';
import { registerAccessRoutes } from './routes';

export const accessFeature: Feature = {
  registerRoutes: registerAccessRoutes,
  periodicTasks: [
    { name: 'timeOutAbandonedEvents', intervalMs: 10_000, run: timeOutAbandonedEvents },
  ],
};
