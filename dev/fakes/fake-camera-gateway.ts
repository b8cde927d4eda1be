import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Api } from '@homeward/server/http/http-server';
import type { CameraGateway } from '@homeward/server/ports/camera-gateway';

export const CLIP_NAMES = ['day', 'close', 'night'] as const;
export const CLIP_DURATION_SECONDS = 10;
/** The playlist outlasts a stream token. */
const CLIP_REPEAT_COUNT = 36;
const ROUTE_PREFIX = '/demo-streams';

export function getClipPath(clipName: string): string {
  return fileURLToPath(new URL(`../pictures/clips/${clipName}.mpegts`, import.meta.url));
}

/** The path of a camera's RTSP URL names its clip. Any other path has no signal. */
export function createFakeCameraGateway(publicUrl: string): CameraGateway {
  return {
    openStream: ({ streamUrl, token }) =>
      Promise.resolve(
        `${publicUrl}${ROUTE_PREFIX}${new URL(streamUrl).pathname}/index.m3u8?token=${token}`,
      ),
    removeStream: () => Promise.resolve(),
  };
}

export function serveCameraClips(http: Api): void {
  const options = { config: { access: 'public' }, schema: { hide: true } } as const;
  const segments = Array.from(
    { length: CLIP_REPEAT_COUNT },
    () => `#EXTINF:${CLIP_DURATION_SECONDS},\nsegment.ts\n`,
  );
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:${CLIP_DURATION_SECONDS}\n${segments.join('#EXT-X-DISCONTINUITY\n')}#EXT-X-ENDLIST\n`;

  for (const clipName of CLIP_NAMES) {
    http.get(`${ROUTE_PREFIX}/${clipName}/index.m3u8`, options, (_request, reply) =>
      reply.type('application/vnd.apple.mpegurl').send(playlist),
    );
    http.get(`${ROUTE_PREFIX}/${clipName}/segment.ts`, options, async (_request, reply) =>
      reply.type('video/mp2t').send(await readFile(getClipPath(clipName))),
    );
  }
}
