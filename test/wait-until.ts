import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 10_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition is still false after timeoutMs ${timeoutMs}: ${getValue}`);
}
