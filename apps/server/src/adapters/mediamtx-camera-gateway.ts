import type { Config } from '../config';
import type { CameraGateway } from '../ports/camera-gateway';

const REQUEST_TIMEOUT_MS = 5_000;

export function createMediaMtxCameraGateway({
  apiUrl,
  hlsUrl,
}: NonNullable<Config['mediaMtx']>): CameraGateway {
  function sendPathRequest(path: string, init: RequestInit): Promise<Response> {
    return fetch(`${apiUrl}/v3/config/paths/${path}`, {
      ...init,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    // MediaMTX forgets its paths when it restarts. Replacing one with equal settings changes nothing.
    async openStream({ cameraId, streamUrl, token }) {
      const body = JSON.stringify({
        source: streamUrl,
        sourceOnDemand: true,
        rtspTransport: 'tcp',
      });
      const response = await sendPathRequest(`replace/${cameraId}`, { method: 'POST', body });
      if (!response.ok)
        throw new Error(`MediaMTX refused cameraId ${cameraId} with status ${response.status}`);
      return `${hlsUrl}/${cameraId}/index.m3u8?token=${token}`;
    },

    async removeStream(cameraId) {
      const { ok, status } = await sendPathRequest(`delete/${cameraId}`, { method: 'DELETE' });
      if (!ok && status !== 404)
        throw new Error(`MediaMTX kept cameraId ${cameraId} with status ${status}`);
    },
  };
}

export async function checkMediaMtxApi(apiUrl: string): Promise<void> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const { ok, status } = await fetch(`${apiUrl}/v3/config/paths/list`, { signal });
  if (!ok) throw new Error(`GET /v3/config/paths/list returned status ${status}`);
}

/** A playlist needs a camera and a token, so any response below status 500 counts. */
export async function checkMediaMtxHls(hlsUrl: string): Promise<void> {
  const { status } = await fetch(`${hlsUrl}/`, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (status >= 500) throw new Error(`GET / returned status ${status}`);
}
