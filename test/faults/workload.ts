import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { createApiClient } from '../server/api-client';
import type { Cluster } from './cluster';
import { OPERATIONS } from './operations';
import type { Population } from './population';

const SEED = 20_270_108;
const MAX_OPERATIONS_PER_HOUSEHOLD = 2_000;
const OPERATION_INTERVAL_MS = 200;
const NETWORK_FAILURE = { status: 0, body: undefined };

export type WorkloadLog = Awaited<ReturnType<typeof runWorkloadDuring>>;

/** Runs a seeded sequence of operations for each household until `injectFaults` resolves. */
export async function runWorkloadDuring(
  { instances }: Cluster,
  { households }: Population,
  injectFaults: () => Promise<unknown>,
) {
  const log = { responses: [], opens: [], acknowledgements: [] };
  let requestCount = 0;
  let isRunning = true;

  async function postToInstance(instanceIndex: number, [token, path, body, headers]) {
    const client = createApiClient(instances[instanceIndex % instances.length], token, headers);
    const startTime = performance.now();
    const response = await client.post(path, body).catch(() => NETWORK_FAILURE);
    const durationMs = performance.now() - startTime;
    log.responses.push({ path, status: response.status, code: response.body?.code, durationMs });
    return response;
  }

  /** Sends an unconfirmed request again, with the same `requestId`, to the other instance. */
  async function postJson(...request) {
    const instanceIndex = (requestCount += 1);
    const response = await postToInstance(instanceIndex, request);
    const isUnconfirmed =
      response === NETWORK_FAILURE || response.status >= 500 || response.body.result === 'timeout';
    return isUnconfirmed ? postToInstance(instanceIndex + 1, request) : response;
  }

  const householdRuns = households.map(async (household, index) => {
    const sampling = { seed: SEED + index, numRuns: MAX_OPERATIONS_PER_HOUSEHOLD, unbiased: true };
    for (const runOperation of fc.sample(fc.constantFrom(...OPERATIONS), sampling)) {
      if (!isRunning) return;
      const { opens = [], acknowledgements = [] } = await runOperation(household, postJson);
      log.opens.push(...opens);
      log.acknowledgements.push(...acknowledgements);
      await sleep(OPERATION_INTERVAL_MS);
    }
  });

  await Promise.all([injectFaults().finally(() => (isRunning = false)), ...householdRuns]);
  return log;
}
