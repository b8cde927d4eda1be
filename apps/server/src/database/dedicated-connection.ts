import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Context } from '../context';
import type { Worker } from '../jobs/worker';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 5_000;
const QUERY_TIMEOUT_MS = 5_000;

/** `disconnected` aborts when the connection is lost or its owner stops. */
type ConnectionHandler = (client: pg.Client, disconnected: AbortSignal) => Promise<void>;

/** Rejects when a probe fails or times out, which also detects a silent network partition. */
async function probeConnection(client: pg.Client, disconnected: AbortSignal): Promise<never> {
  for (;;) {
    await sleep(PROBE_INTERVAL_MS, undefined, { signal: disconnected });
    await client.query('select 1');
  }
}

/**
 * Keeps one connection open outside the pool, for session state such as LISTEN or an advisory lock.
 * Calls `handleConnection` after each connect.
 */
export function keepDedicatedConnection(
  { config, logger }: Context<'config' | 'logger'>,
  purpose: string,
  handleConnection: ConnectionHandler,
): Worker {
  let isStopped = false;
  let disconnectController = new AbortController();

  async function holdConnection(): Promise<void> {
    const controller = (disconnectController = new AbortController());
    const client = new pg.Client({
      connectionString: config.databaseUrl,
      application_name: `homeward-${purpose}`,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', () => controller.abort());
    try {
      await client.connect();
      // PostgreSQL ends the session, and releases its locks, when the probes stop arriving.
      await client.query(`set idle_session_timeout = ${4 * PROBE_INTERVAL_MS}`);
      await handleConnection(client, controller.signal);
      await probeConnection(client, controller.signal);
    } catch (error) {
      if (!isStopped) logger.warn({ err: error }, `The ${purpose} connection to PostgreSQL failed`);
    } finally {
      controller.abort();
      await client.end();
    }
    if (!isStopped) await sleep(RECONNECT_DELAY_MS);
  }

  async function reconnectUntilStopped(): Promise<void> {
    while (!isStopped) await holdConnection();
  }

  const completion = reconnectUntilStopped();
  return {
    async stop() {
      isStopped = true;
      disconnectController.abort();
      await completion;
    },
  };
}
