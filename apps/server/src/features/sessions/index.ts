import { hoursToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { registerSessionRoutes } from './routes';
import { deleteExpiredSessions } from './service';

export const sessionsFeature: Feature = {
  registerRoutes: registerSessionRoutes,
  periodicTasks: [
    {
      name: 'deleteExpiredSessions',
      intervalMs: hoursToMilliseconds(6),
      run: deleteExpiredSessions,
    },
  ],
};
