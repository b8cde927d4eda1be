import type { Feature } from '../../feature';
import { registerAlarmRoutes } from './routes';
import { registerStaffAlarmRoutes } from './staff-routes';
import { escalateUnacceptedAlarms } from './staff-service';

export const alarmsFeature: Feature = {
  registerRoutes(api, context) {
    registerAlarmRoutes(api, context);
    registerStaffAlarmRoutes(api, context);
  },
  periodicTasks: [
    { name: 'escalateUnacceptedAlarms', intervalMs: 1_000, run: escalateUnacceptedAlarms },
  ],
};
