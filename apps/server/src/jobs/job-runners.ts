import { run as startRunner, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context';
import { createPool } from '../database/database';
import type { JobLane, RunnableJob } from './job';
import { createQueueLogger } from './queue-logger';
import type { Worker } from './worker';

const LANES: JobLane[] = ['urgent', 'bulk'];
const CONCURRENT_JOBS_PER_LANE = 5;
/** For the queue's own queries, and one LISTEN per lane. Jobs use the server's pool. */
const QUEUE_POOL_SIZE = 5;
const POLL_INTERVAL_MS = 1_000;

export function createTaskList(context: ServerContext, jobs: RunnableJob[]): TaskList {
  return Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
  );
}

export async function startJobRunners(
  context: ServerContext,
  jobs: RunnableJob[],
): Promise<Worker> {
  const pgPool = createPool(
    { connectionString: context.config.databaseUrl, max: QUEUE_POOL_SIZE },
    context.logger,
  );
  const runners = await Promise.all(
    LANES.map((lane) => {
      const laneJobs = jobs.filter((job) => job.lane === lane);
      return startRunner({
        pgPool,
        taskList: createTaskList(context, laneJobs),
        concurrency: CONCURRENT_JOBS_PER_LANE,
        pollInterval: POLL_INTERVAL_MS,
        logger: createQueueLogger(context.logger),
        parsedCronItems: [],
        noHandleSignals: true,
      });
    }),
  );

  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      await pgPool.end();
    },
  };
}
