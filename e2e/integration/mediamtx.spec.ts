import { writeFile } from 'node:fs/promises';
import { openCameraView } from '@homeward/server/features/cameras/viewing-service';
import { expect } from '@playwright/test';
import { subMinutes } from 'date-fns';
import { getFreePort } from '../../dev/free-port';
import { test as baseTest } from '../support/fixtures';
import { skipWithoutPrograms, startProgram } from '../support/programs';
import { runServiceChecks } from '../support/service-checks';
import { expectDecodedFrames } from '../support/video';

const TEST_PATTERN_ARGUMENTS =
  '-re -f lavfi -i testsrc=size=320x180:rate=10 -c:v libx264 -preset ultrafast -tune zerolatency -pix_fmt yuv420p -g 10';

const test = baseTest.extend({
  async serverVariables({ apiPort }, runTest) {
    skipWithoutPrograms('mediamtx', 'ffmpeg');
    const [controlPort, hlsPort] = [await getFreePort(), await getFreePort()];
    const stopGateway = await startProgram('mediamtx', ['deploy/mediamtx.yml'], {
      port: controlPort,
      env: {
        MTX_APIADDRESS: `127.0.0.1:${controlPort}`,
        MTX_HLSADDRESS: `127.0.0.1:${hlsPort}`,
        MTX_AUTHHTTPADDRESS: `http://127.0.0.1:${apiPort}/api/v1/camera-gateway/authorizations`,
      },
    });
    await runTest({
      MEDIAMTX_API_URL: `http://127.0.0.1:${controlPort}`,
      MEDIAMTX_HLS_URL: `http://127.0.0.1:${hlsPort}`,
    });
    await stopGateway();
  },

  /** A second MediaMTX, fed by ffmpeg, acts as an RTSP camera. */
  async streamUrl({ backend: _backend }, runTest, testInfo) {
    const port = await getFreePort();
    const streamUrl = `rtsp://127.0.0.1:${port}/camera`;
    const configPath = testInfo.outputPath('camera.yml');
    const disabledProtocols = { hls: false, rtmp: false, webrtc: false, srt: false };
    await writeFile(
      configPath,
      JSON.stringify({
        ...disabledProtocols,
        rtspAddress: `127.0.0.1:${port}`,
        rtspTransports: ['tcp'],
        paths: { camera: {} },
      }),
    );

    const stopCamera = await startProgram('mediamtx', [configPath], { port });
    const stopEncoder = await startProgram('ffmpeg', [
      ...TEST_PATTERN_ARGUMENTS.split(' '),
      '-f',
      'rtsp',
      '-rtsp_transport',
      'tcp',
      streamUrl,
    ]);
    await runTest(streamUrl);
    await Promise.all([stopEncoder(), stopCamera()]);
  },
});

test('an admin adds an RTSP camera and sees it play', async ({ openPhone, streamUrl }) => {
  const phone = await openPhone('admin', { path: '/cameras/new' });
  await phone.fillField('Name', 'Test camera');
  await phone.fillField('RTSP address', streamUrl);

  await phone.tapButton('Save and test');

  await expectDecodedFrames(phone.page);
});

test("MediaMTX serves a guard's token, but not a resident's or an expired one", async ({
  backend,
  streamUrl,
}) => {
  const admin = await backend.connectAs('admin');
  const camera = (
    await admin.post(`${admin.compoundPath}/cameras`, { name: 'Test camera', streamUrl })
  ).body;

  async function getPlaylistStatus(accountName, issuedAt = new Date()) {
    const client = await backend.connectAs(accountName);
    const viewer = { ...client, userId: (await client.get('/account')).body.id };
    const { playlistUrl } = await openCameraView(
      { ...backend.context, clock: { now: () => issuedAt } },
      viewer,
      camera.id,
    );
    return (await fetch(playlistUrl)).status;
  }

  await expect.poll(() => getPlaylistStatus('guard'), { timeout: 30_000 }).toBe(200);
  expect(await getPlaylistStatus('owner')).toBe(401);
  expect(await getPlaylistStatus('guard', subMinutes(new Date(), 6))).toBe(401);
});

test('the MediaMTX checks reach its API and its HLS server', async ({ backend }) => {
  expect(await runServiceChecks(backend.context.config, 'MediaMTX')).toEqual(['ok', 'ok']);
});
