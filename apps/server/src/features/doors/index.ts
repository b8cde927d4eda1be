import type { Feature } from '../../feature';
import { checkDoorHealth, HEALTH_CHECK_INTERVAL_MS } from './health-service';
import { registerDoorRoutes } from './routes';

export const doorsFeature: Feature = {
  registerRoutes: registerDoorRoutes,
  periodicTasks: [
    { name: 'checkDoorHealth', intervalMs: HEALTH_CHECK_INTERVAL_MS, run: checkDoorHealth },
  ],
};
