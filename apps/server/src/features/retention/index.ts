import { hoursToMilliseconds } from 'date-fns';
import type { Feature } from '../../feature';
import { deleteExpiredRecords } from './service';

export const retentionFeature: Feature = {
  periodicTasks: [
    { name: 'deleteExpiredRecords', intervalMs: hoursToMilliseconds(1), run: deleteExpiredRecords },
  ],
};
