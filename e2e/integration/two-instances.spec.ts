import { once } from 'node:events';
import { get as sendGetRequest } from 'node:http';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { startProductionProcess } from '../../dev/production-process';
import { runConcurrently, runSequentially } from '../../test/repetition';
import { raiseAlarm } from '../../test/server/alarm-factories';
import { createApiClient } from '../../test/server/api-client';
import { submitTicket } from '../../test/server/content-factories';
import { uploadPhoto } from '../../test/server/factories';

import { connectApp } from '../../test/server/realtime-client';
import { test as baseTest } from '../support/fixtures';
import { startNginx } from '../support/nginx';
import { skipWithoutPrograms } from '../support/programs';
import { startSeaweedFs } from '../support/seaweedfs';

const REQUESTS_PER_MINUTE = 5;
/** Each of the two instances allows an address ten times `REQUESTS_PER_MINUTE`. */
const REQUEST_COUNT_PER_ADDRESS = 2 * 10 * REQUESTS_PER_MINUTE;

const test = baseTest.extend({
  storageVariables: {},

  async deployment({ backend, storageVariables }, runTest, testInfo) {
    skipWithoutPrograms('nginx');
    const instances = await runConcurrently(2, async (index) =>
      startProductionProcess({
        DATABASE_URL: backend.context.config.databaseUrl,
        SMTP_URL: backend.inbox.url,

        FILE_STORAGE_DIRECTORY: testInfo.outputPath(`files-${index}`),
        TRUSTED_PROXIES: '127.0.0.1',
        REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE),
        ...storageVariables,
      }),
    );
    const proxy = await startNginx(testInfo.outputPath('nginx'), instances);
    await runTest({ proxy, instances });
    await Promise.all([proxy, ...instances].map((program) => program.stop()));
  },

  /** The demo owner, whose requests go through nginx. */
  async owner({ backend, deployment }, runTest) {
    const client = createApiClient(deployment.proxy, await backend.createSessionToken('owner'));
    await runTest({ ...(await backend.connectAs('owner')), ...client });
  },
});

const testWithS3 = test.extend({
  async storageVariables({ backend: _backend }, runTest, testInfo) {
    skipWithoutPrograms('weed');
    const seaweedFs = await startSeaweedFs(testInfo.outputPath('seaweedfs'));
    await runTest(seaweedFs.variables);
    await seaweedFs.stop();
  },
});

async function getStatusFrom(localAddress: string, { url }, headers = {}) {
  const [response] = await once(
    sendGetRequest(`${url}/healthz`, { localAddress, headers }),
    'response',
  );
  return response.resume().statusCode;
}

test('an alarm reaches a guard on each instance', async ({ backend, deployment, owner }) => {
  const sessionToken = await backend.createSessionToken('guard');
  const apps = await runSequentially(2, () => connectApp(deployment.proxy, { sessionToken }));

  const { id } = await raiseAlarm(owner);

  const events = await Promise.all(apps.map((app) => app.waitForEvent('notification')));
  const expectedEvent = { notification: { path: expect.stringContaining(id) } };
  expect(events).toMatchObject([expectedEvent, expectedEvent]);
});

test("rate limits count the client's real address", async ({ deployment: { proxy } }) => {
  await runSequentially(REQUEST_COUNT_PER_ADDRESS, () => getStatusFrom('127.0.0.2', proxy));

  const statuses = {
    sameClient: await getStatusFrom('127.0.0.2', proxy, { 'x-forwarded-for': '127.0.0.4' }),
    otherClient: await getStatusFrom('127.0.0.3', proxy),
  };

  expect(statuses).toEqual({ sameClient: 429, otherClient: 200 });
});

test('requests succeed while one instance is down', async ({ deployment, owner }) => {
  await deployment.instances[0].stop('SIGKILL');

  const responses = await runSequentially(2, () => submitTicket(owner));

  expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
});

testWithS3('each instance serves a photo that one stored in S3', async ({ owner }) => {
  const photoId = await uploadPhoto(owner);
  const { body: ticket } = await submitTicket(owner, { photoIds: [photoId] });

  const photos = await runSequentially(2, async () => {
    const { body } = await owner.get(`${owner.path}/tickets/${ticket.id}/photos/${photoId}`);
    return sharp(body).metadata();
  });

  expect(photos).toMatchObject([{ width: 64 }, { width: 64 }]);
});
