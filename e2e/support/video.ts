import { expect, type Page } from '@playwright/test';
import type { Backend } from './backend';
import { openGateUnit } from './gate-unit';

export async function expectDecodedFrames(page: Page) {
  const video = page.locator('video').last();
  await expect
    .poll(() => video.evaluate((element) => element.getVideoPlaybackQuality().totalVideoFrames), {
      timeout: 20_000,
    })
    .toBeGreaterThan(3);
}

/** Calls the demo owner's home from the south gate. */
export async function callFromGate(page: Page, backend: Backend) {
  const gateUnit = await openGateUnit(page, backend);
  await gateUnit.tapButton('Call a resident');
  await gateUnit.selectResidence();
  return gateUnit;
}

/** Records the page's peer connections. Call it before the page loads. */
export async function trackPeerConnections(page: Page) {
  await page.addInitScript(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.lastPeerConnection = this;
      }
    };
  });

  return {
    getAudioDirection: () =>
      page.evaluate(
        () =>
          window.lastPeerConnection
            ?.getTransceivers()
            .find(({ receiver }) => receiver.track.kind === 'audio')?.currentDirection,
      ),
  };
}
