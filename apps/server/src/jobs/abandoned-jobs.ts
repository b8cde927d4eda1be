import { sql } from 'kysely';
import type { PeriodicTask } from './scheduler';

/** Longer than any job runs, because each call to an outside system has a shorter timeout. */
const ABANDONED_AFTER_SECONDS = 60;

/** Frees the jobs of a killed instance. graphile-worker itself would wait four hours. */
export const abandonedJobTask: PeriodicTask = {
  name: 'unlockAbandonedJobs',
  intervalMs: 10_000,
  async run({ database }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_at < now() - ${ABANDONED_AFTER_SECONDS} * interval '1 second'
      ))
    `.execute(database);
  },
};
