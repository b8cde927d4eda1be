import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { ServerContext } from '../context';
import { keepDedicatedConnection } from '../database/dedicated-connection';
import type { Worker } from './worker';

const LOCK_RETRY_INTERVAL_MS = 1_000;

export interface PeriodicTask {
  name: string;
  intervalMs: number;
  run: (context: ServerContext) => Promise<void>;
}

async function waitForSchedulerLock(client: pg.Client, disconnected: AbortSignal): Promise<void> {
  for (;;) {
    const { rows } = await client.query<{ acquired: boolean }>(
      `select pg_try_advisory_lock(hashtext('scheduler')) as acquired`,
    );
    disconnected.throwIfAborted();
    if (rows[0]?.acquired) return;
    await sleep(LOCK_RETRY_INTERVAL_MS, undefined, { signal: disconnected });
  }
}

/**
 * Runs the periodic tasks on the one instance that holds an advisory lock. When that instance
 * stops or loses its connection, another takes over. Runs of one task never overlap.
 */
export function startScheduler(context: ServerContext, tasks: PeriodicTask[]): Worker {
  const activeRuns = new Map<PeriodicTask, Promise<unknown>>();

  function runTask(task: PeriodicTask): void {
    if (activeRuns.has(task)) return;
    const activeRun = task
      .run(context)
      .catch((error: unknown) => context.logger.error({ err: error }, `Task ${task.name} failed`))
      .finally(() => activeRuns.delete(task));
    activeRuns.set(task, activeRun);
  }

  const connection = keepDedicatedConnection(context, 'scheduler', async (client, disconnected) => {
    await waitForSchedulerLock(client, disconnected);
    tasks.forEach(runTask);
    const timers = tasks.map((task) => setInterval(() => runTask(task), task.intervalMs));
    disconnected.addEventListener('abort', () => timers.forEach(clearInterval));
  });

  return {
    async stop() {
      await connection.stop();
      await Promise.all(activeRuns.values());
    },
  };
}
