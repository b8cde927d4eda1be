import type { Feature } from '../../feature';
import { registerHistoryRoutes } from './history-routes';
import { timeOutAbandonedEvents } from './open-service';
import { registerAccessRoutes } from './routes';

export const accessFeature: Feature = {
  registerRoutes(api, context) {
    registerAccessRoutes(api, context);
    registerHistoryRoutes(api, context);
  },
  periodicTasks: [
    { name: 'timeOutAbandonedEvents', intervalMs: 10_000, run: timeOutAbandonedEvents },
  ],
};
