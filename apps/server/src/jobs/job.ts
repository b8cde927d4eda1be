import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context, ServerContext } from '../context';

/** With graphile-worker's exponential backoff, the last attempt comes about a day later. */
const MAX_ATTEMPT_COUNT = 14;

/** Each lane has its own workers, so an `urgent` job never waits behind `bulk` jobs. */
export type JobLane = 'urgent' | 'bulk';

export interface RunnableJob {
  name: string;
  lane: JobLane;
  run: (context: ServerContext, payload: unknown) => Promise<void>;
}

export interface Job<Payload> extends RunnableJob {
  /** Adds one job per payload. Inside a transaction, the jobs exist only if it commits. */
  enqueue: (
    context: Context<'database' | 'clock'>,
    payloads: Payload[],
    options?: { delayMs: number },
  ) => Promise<void>;
}

interface JobDefinition<Payload> {
  name: string;
  lane: JobLane;
  payloadSchema: z.ZodType<Payload>;
  /** A rejection schedules a retry, so the function must be idempotent. */
  run: (context: ServerContext, payload: Payload) => Promise<void>;
}

export function defineJob<Payload>(definition: JobDefinition<Payload>): Job<Payload> {
  const { name, lane, payloadSchema, run } = definition;
  return {
    name,
    lane,
    run: (context, payload) => run(context, payloadSchema.parse(payload)),
    async enqueue({ database, clock }, payloads, options) {
      if (payloads.length === 0) return;
      const runAt = new Date(clock.now().getTime() + (options?.delayMs ?? 0));
      const specs = payloads.map((payload) => ({
        identifier: name,
        payload,
        run_at: runAt,
        max_attempts: MAX_ATTEMPT_COUNT,
      }));
      await sql`
        select from graphile_worker.add_jobs(array(
          select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})
        ))
      `.execute(database);
    },
  };
}
