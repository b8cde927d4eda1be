import type { ServerContext } from '@homeward/server/context';
import { FEATURES } from '@homeward/server/features/index';
import { createTaskList } from '@homeward/server/jobs/job-runners';
import { createQueueLogger } from '@homeward/server/jobs/queue-logger';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';

/** Attempts once each job that is due by the fake clock, including the jobs that those add. */
export async function runDueJobs(context: ServerContext) {
  const taskList = createTaskList(
    context,
    FEATURES.flatMap((feature) => feature.jobs ?? []),
  );
  const attemptedJobIds: string[] = [];

  for (;;) {
    const { rows: dueJobs } = await sql<{ id: string }>`
      select id from graphile_worker.reschedule_jobs(array(
        select id from graphile_worker.jobs
        where run_at <= ${context.clock.now()} and id <> all(${attemptedJobIds})
      ), run_at => now())
    `.execute(context.database);
    if (dueJobs.length === 0) return;

    attemptedJobIds.push(...dueJobs.map((job) => job.id));
    await runOnce({
      connectionString: context.config.databaseUrl,
      taskList,
      logger: createQueueLogger(context.logger),
      noHandleSignals: true,
    });
  }
}
