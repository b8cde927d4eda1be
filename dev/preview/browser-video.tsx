import type { CallMedia, CallVideoProps } from '@homeward/mobile/src/ports/call-media';
import type { StreamPlayerProps } from '@homeward/mobile/src/ports/stream-player';
import Hls from 'hls.js';
import { type ReactElement, useEffect, useRef } from 'react';
import { openSilentMicrophone, openSyntheticCamera } from './synthetic-media';
import { PORTRAIT_SVG } from '../pictures/portrait';
import { readSettings } from './settings';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Real WebRTC, with a synthetic camera and microphone. */
export const browserCallMedia: CallMedia = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),

  async captureTrack(kind) {
    if (readSettings().permissionAnswer === 'denied')
      throw new Error(`The permission for kind ${kind} is denied`);
    const stream = await (kind === 'audio'
      ? openSilentMicrophone()
      : openSyntheticCamera(PORTRAIT_SVG));
    const [track] = stream.getTracks();
    if (!track) throw new Error(`The stream has no track of kind ${kind}`);
    return { track, release: () => track.stop() };
  },

  startLoudspeaker: () => () => undefined,
};

export function BrowserCallVideo({ track }: CallVideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current && track instanceof MediaStreamTrack)
      videoRef.current.srcObject = new MediaStream([track]);
  }, [track]);
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ ...FILL_STYLE, objectFit: 'cover' }}
    />
  );
}

export function BrowserStreamPlayer({
  url,
  contentFit,
  onStatusChange,
}: StreamPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const player = new Hls({ enableWorker: false });
    player.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && onStatusChange('failed'));
    player.loadSource(url);
    if (videoRef.current) player.attachMedia(videoRef.current);
    return () => player.destroy();
  }, [url, onStatusChange]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatusChange('playing')}
      onWaiting={() => onStatusChange('connecting')}
      onEnded={() => onStatusChange('failed')}
      onError={() => onStatusChange('failed')}
      style={{ ...FILL_STYLE, objectFit: contentFit }}
    />
  );
}
