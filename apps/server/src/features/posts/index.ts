import { hoursToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { removeExpiredAttendees } from './attendance-service';
import { registerResidentPostRoutes } from './resident-routes';
import { registerStaffPostRoutes } from './staff-routes';

export const postsFeature: Feature = {
  registerRoutes(api, context) {
    registerResidentPostRoutes(api, context);
    registerStaffPostRoutes(api, context);
  },
  periodicTasks: [
    {
      name: 'removeExpiredAttendees',
      intervalMs: hoursToMilliseconds(1),
      run: removeExpiredAttendees,
    },
  ],
};
