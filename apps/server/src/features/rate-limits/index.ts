import { hoursToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { deleteEndedWindows } from './repository';

export const rateLimitsFeature: Feature = {
  periodicTasks: [
    {
      name: 'deleteEndedRateLimitWindows',
      intervalMs: hoursToMilliseconds(1),
      run: ({ database, clock }) => deleteEndedWindows(database, clock.now()),
    },
  ],
};
