import { hoursToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { deleteExpiredCodes } from './repository';

export const verificationCodesFeature: Feature = {
  periodicTasks: [
    {
      name: 'deleteExpiredVerificationCodes',
      intervalMs: hoursToMilliseconds(1),
      run: ({ database, clock }) => deleteExpiredCodes(database, clock.now()),
    },
  ],
};
