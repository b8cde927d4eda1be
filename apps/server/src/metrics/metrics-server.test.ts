import { createCompound, createResident } from '@homeward/test/server/factories';
import { raiseAlarm } from '@homeward/test/server/alarm-factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { createServer } from '../server';
import { startMetricsServer } from './metrics-server';

const server = await startTestServer();

async function startMeasuredInstance() {
  const instance = await createServer(server.context);
  server.addCleanup(instance.close);
  const metricsUrl = await startMetricsServer(instance, { host: '127.0.0.1', port: 0 });
  return {
    url: await instance.listen(),
    getMetrics: async () => (await fetch(`${metricsUrl}/metrics`)).text(),
  };
}

it('counts a request under its route pattern', async () => {
  const { url, getMetrics } = await startMeasuredInstance();

  await fetch(`${url}/api/v1/bindings/some-id/doors`);

  expect(await getMetrics()).toContain(
    'homeward_request_duration_seconds_count{method="GET",route="/api/v1/bindings/:bindingId/doors",status="401"} 1',
  );
});

it('reports an alarm that nobody has accepted', async () => {
  const { getMetrics } = await startMeasuredInstance();

  await raiseAlarm(await createResident(await createCompound(server)));

  expect(await getMetrics()).toContain('homeward_unaccepted_alarms 1');
});

it('serves no metrics on the public port', async () => {
  const { url } = await startMeasuredInstance();

  expect((await fetch(`${url}/metrics`)).status).toBe(404);
});
