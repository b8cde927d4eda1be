import { getFreePort } from '../../dev/free-port';
import { test as baseTest } from '../support/fixtures';
import { skipWithoutPrograms, startProgram } from '../support/programs';
import { callFromGate, expectDecodedFrames } from '../support/video';

const TURN_SECRET = 'secret-of-the-integration-test';

const test = baseTest.extend({
  serverTurnSecret: [TURN_SECRET, { option: true }],

  async serverVariables({ serverTurnSecret }, runTest, testInfo) {
    skipWithoutPrograms('turnserver');
    const port = await getFreePort();
    const stopCoturn = await startProgram(
      'turnserver',
      [
        ...[
          '-c',
          'deploy/turnserver.conf',
          `--listening-port=${port}`,
          `--static-auth-secret=${TURN_SECRET}`,
        ],
        ...['--listening-ip=127.0.0.1', '--relay-ip=127.0.0.1', '--allow-loopback-peers'],
        ...[
          '--log-file=stdout',
          `--pidfile=${testInfo.outputPath('coturn.pid')}`,
          `--db=${testInfo.outputPath('coturn.db')}`,
        ],
      ],
      { port },
    );
    await runTest({
      TURN_URLS: `turn:127.0.0.1:${port}`,
      TURN_SECRET: serverTurnSecret,
      TURN_RELAY_ONLY: 'true',
    });
    await stopCoturn();
  },
});

test('a relay-only call carries video through coturn', async ({ openPhone, backend, page }) => {
  const phone = await openPhone('owner');

  await callFromGate(page, backend);

  await expectDecodedFrames(phone.page);
});

test.describe('with a wrong TURN_SECRET', () => {
  test.use({ serverTurnSecret: 'a-secret-that-coturn-does-not-have' });

  test('the call is unavailable, and Open still works', async ({ openPhone, backend, page }) => {
    const phone = await openPhone('owner', { path: '/me' });
    await callFromGate(page, backend);
    await phone.getText('calls.unavailable').waitFor();

    await phone.tapButton('Open 南门');

    await phone.waitForText('calls.doorOpened');
  });
});
