import { checkTurnServer } from '@homeward/server/adapters/turn-check';
import { test as baseTest, expect } from '@playwright/test';
import { loadDevelopmentConfig } from '../../dev/config';
import { getFreePort } from '../../dev/free-port';
import { skipWithoutPrograms, startProgram } from '../support/programs';
import { startSeaweedFs } from '../support/seaweedfs';
import { runServiceChecks } from '../support/service-checks';

const TURN_SECRET = 'secret-of-the-integration-test';

const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  async turnUrl({}, runTest, testInfo) {
    skipWithoutPrograms('turnserver');
    const port = await getFreePort();
    const stopCoturn = await startProgram(
      'turnserver',
      [
        ...['-c', 'deploy/turnserver.conf', '--log-file=stdout'],
        ...['--listening-ip=127.0.0.1', '--relay-ip=127.0.0.1', `--listening-port=${port}`],
        `--static-auth-secret=${TURN_SECRET}`,
        `--pidfile=${testInfo.outputPath('coturn.pid')}`,
        `--db=${testInfo.outputPath('coturn.db')}`,
      ],
      { port },
    );
    await runTest(`turn:127.0.0.1:${port}`);
    await stopCoturn();
  },

  async s3Variables({ locale: _locale }, runTest, testInfo) {
    skipWithoutPrograms('weed');
    const seaweedFs = await startSeaweedFs(testInfo.outputPath('seaweedfs'));
    await runTest(seaweedFs.variables);
    await seaweedFs.stop();
  },
});

test('the TURN check allocates a relay over UDP', async ({ turnUrl }) => {
  await expect(checkTurnServer(turnUrl, TURN_SECRET)).resolves.toBeUndefined();
});

test('the TURN check allocates a relay over TCP', async ({ turnUrl }) => {
  await expect(checkTurnServer(`${turnUrl}?transport=tcp`, TURN_SECRET)).resolves.toBeUndefined();
});

test('the TURN check reports a wrong secret', async ({ turnUrl }) => {
  await expect(checkTurnServer(turnUrl, 'another secret')).rejects.toThrow('rejected the secret');
});

test('the file storage check stores a file in an S3 bucket', async ({ s3Variables }) => {
  const config = loadDevelopmentConfig({ DATABASE_URL: 'postgres://unused', ...s3Variables });

  expect(await runServiceChecks(config, 'S3_BUCKET_URL')).toEqual(['ok']);
});
