import type { FastifyReply } from 'fastify';

/** Leaves a second of the app's 5 s limit for recording the result and for the network. */
const DOOR_COMMAND_TIMEOUT_MS = 4_000;

export interface OpenDeadline {
  signal: AbortSignal;
  /** False after the timeout, and after the client has disconnected. */
  isClientWaiting: () => boolean;
}

/** Counts from the request's arrival, so a slow database cannot lead to a late command. */
export function createOpenDeadline(reply: FastifyReply): OpenDeadline {
  const remainingMs = Math.floor(DOOR_COMMAND_TIMEOUT_MS - reply.elapsedTime);
  const signal = remainingMs > 0 ? AbortSignal.timeout(remainingMs) : AbortSignal.abort();
  return { signal, isClientWaiting: () => !signal.aborted && !reply.raw.destroyed };
}
