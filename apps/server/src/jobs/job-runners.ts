import { addAbortListener } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { type RunnerOptions, run as startRunner, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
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
const RESTART_DELAY_MS = 1_000;

export function createTaskList(context: ServerContext, jobs: RunnableJob[]): TaskList {
  return Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
  );
}

/** A runner stops itself when it cannot record a job's result, as during a database restart. */
async function keepRunnerAlive(
  options: RunnerOptions,
  logger: Logger,
  stopSignal: AbortSignal,
): Promise<void> {
  while (!stopSignal.aborted) {
    try {
      const runner = await startRunner(options);
      // `runner.promise` reports the same failure as `stop`.
      const listener = addAbortListener(
        stopSignal,
        () => void runner.stop().catch(() => undefined),
      );
      await runner.promise.finally(listener[Symbol.dispose]);
    } catch (error) {
      logger.error({ err: error }, 'A job runner failed');
    }
    if (!stopSignal.aborted) await sleep(RESTART_DELAY_MS);
  }
}

export function startJobRunners(context: ServerContext, jobs: RunnableJob[]): Worker {
  const { config, logger } = context;
  const pgPool = createPool({ connectionString: config.databaseUrl, max: QUEUE_POOL_SIZE }, logger);
  const stopController = new AbortController();

  const runnerExits = LANES.map((lane) => {
    const laneJobs = jobs.filter((job) => job.lane === lane);
    const options: RunnerOptions = {
      pgPool,
      taskList: createTaskList(context, laneJobs),
      concurrency: CONCURRENT_JOBS_PER_LANE,
      pollInterval: POLL_INTERVAL_MS,
      logger: createQueueLogger(logger),
      parsedCronItems: [],
      noHandleSignals: true,
      // Without batching, a job's result is written by a promise that nothing awaits or catches.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
    return keepRunnerAlive(options, logger, stopController.signal);
  });

  return {
    async stop() {
      stopController.abort();
      await Promise.all(runnerExits);
      await pgPool.end();
    },
  };
}
