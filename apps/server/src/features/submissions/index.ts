import { hoursToMilliseconds, subDays } from 'date-fns';
import type { Feature } from '../../feature';
import { deleteSubmissionsBefore } from './repository';

const SUBMISSION_LIFETIME_DAYS = 7;

export const submissionsFeature: Feature = {
  periodicTasks: [
    {
      name: 'deleteOldSubmissions',
      intervalMs: hoursToMilliseconds(1),
      run: ({ database, clock }) =>
        deleteSubmissionsBefore(database, subDays(clock.now(), SUBMISSION_LIFETIME_DAYS)),
    },
  ],
};
