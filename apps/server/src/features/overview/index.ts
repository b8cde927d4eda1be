import type { Feature } from '../../feature';
import { registerOverviewRoutes } from './routes';
import { refreshEntryCounts } from './service';

const ENTRY_COUNT_INTERVAL_MS = 60_000;

export const overviewFeature: Feature = {
  registerRoutes: registerOverviewRoutes,
  periodicTasks: [
    { name: 'refreshEntryCounts', intervalMs: ENTRY_COUNT_INTERVAL_MS, run: refreshEntryCounts },
  ],
};
