import { setTimeout as sleep } from 'node:timers/promises';
import { runSequentially } from '../repetition';
import { startTestServer } from '../server/test-server';
import { waitUntil } from '../wait-until';
import { type Cluster, startCluster } from './cluster';
import { findViolations, NO_VIOLATIONS, waitForRecovery } from './invariants';
import { createPopulation, type Population } from './population';
import { runWorkloadDuring } from './workload';

const INJECTION_COUNT = 20;
const OUTAGE_DURATION_MS = 300;
const INJECTION_INTERVAL_MS = 700;
const RECONNECT_TIMEOUT_MS = 20_000;

// This instance creates the data and reads the results. The faults do not reach it.
const server = await startTestServer();

async function interruptProxy(proxy: Cluster['smtpProxy']) {
  proxy.setAvailability(false);
  await sleep(OUTAGE_DURATION_MS);
  proxy.setAvailability(true);
}

async function stallController({ households }: Population, index: number) {
  const { simulator } = households[index % households.length].door;
  await simulator.setBehavior('silent');
  await sleep(2 * OUTAGE_DURATION_MS);
  await simulator.setBehavior('normal');
}

async function dropWebSocket({ staffApps }: Population, index: number) {
  const { client, proxy } = staffApps[index % staffApps.length];
  await waitUntil(() => client.isReady, RECONNECT_TIMEOUT_MS);
  proxy.cutConnections();
}

it.each([
  ['a killed instance', ({ cluster }, index) => cluster.killInstance(index % 2)],
  ['cut database connections', ({ cluster }) => interruptProxy(cluster.databaseProxy)],
  ['stalled controllers', ({ population }, index) => stallController(population, index)],
  ['an SMTP outage', ({ cluster }) => interruptProxy(cluster.smtpProxy)],
  ['dropped WebSockets', ({ population }, index) => dropWebSocket(population, index)],
])('keeps every invariant and recovers from %s', async (_name, injectFault) => {
  server.clock.setTime(new Date());
  const cluster = await startCluster(server);
  const population = await createPopulation(server, cluster);

  const log = await runWorkloadDuring(cluster, population, () =>
    runSequentially(INJECTION_COUNT, async (index) => {
      await injectFault({ cluster, population }, index);
      await sleep(INJECTION_INTERVAL_MS);
    }),
  );
  await waitForRecovery(server, cluster, population);

  expect(await findViolations(server, cluster, population, log)).toEqual(NO_VIOLATIONS);
  expect(log.opens.filter((open) => open.commandCount > 0).length).toBeGreaterThan(INJECTION_COUNT);
  expect(new Set(log.acknowledgements.map(({ table }) => table))).toEqual(
    new Set(['alarms', 'tickets', 'bills']),
  );
});
