import { hoursToMilliseconds, subHours } from 'date-fns';
import type { Feature } from '../../feature';
import { deleteFailuresBefore } from './attempt-repository';
import { registerPasswordRoutes } from './routes';

export const passwordsFeature: Feature = {
  registerRoutes: registerPasswordRoutes,
  periodicTasks: [
    {
      name: 'deleteOldPasswordFailures',
      intervalMs: hoursToMilliseconds(1),
      run: ({ database, clock }) => deleteFailuresBefore(database, subHours(clock.now(), 1)),
    },
  ],
};
