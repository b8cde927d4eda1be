import { type RawBuilder, sql } from 'kysely';

interface DatabaseGauge {
  name: string;
  help: string;
  query: RawBuilder<{ value: number | null }>;
}

/** Every instance reports the same values for these. */
export const DATABASE_GAUGES: DatabaseGauge[] = [
  {
    name: 'offline_doors',
    help: 'Doors whose last health check failed',
    query: sql`select count(*)::int as value from doors where not online`,
  },
  {
    name: 'unaccepted_alarms',
    help: 'Alarms that no staff member has accepted',
    query: sql`select count(*)::int as value from alarms where status = 'raised'`,
  },
  {
    name: 'job_delay_seconds',
    help: 'Time for which the oldest due job has waited',
    query: sql`
      select extract(epoch from now() - min(run_at))::float as value from graphile_worker.jobs
      where run_at < now() and locked_at is null and attempts < max_attempts
    `,
  },
  {
    name: 'failing_jobs',
    help: 'Jobs whose last attempt failed',
    query: sql`select count(*)::int as value from graphile_worker.jobs where last_error is not null`,
  },
];
