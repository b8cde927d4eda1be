import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  MediaStream,
  MediaStreamTrack,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';
import type { CallMedia, CallVideoProps } from '../ports/call-media';

const CAPTURE_CONSTRAINTS = {
  audio: { audio: true },
  video: { video: { facingMode: 'user', width: 640, height: 480 } },
};

export const nativeCallMedia: CallMedia = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),

  async captureTrack(kind) {
    const stream = await mediaDevices.getUserMedia(CAPTURE_CONSTRAINTS[kind]);
    const [track] = stream.getTracks();
    if (!track) throw new Error(`getUserMedia returned no track of kind ${kind}`);
    // `track.stop` alone does not free the native capturer.
    return { track, release: () => stream.release() };
  },

  startLoudspeaker() {
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  },
};

export function NativeCallVideo({ track, isSelfView }: CallVideoProps): ReactElement {
  const stream = useMemo(
    () => new MediaStream(track instanceof MediaStreamTrack ? [track] : []),
    [track],
  );
  useEffect(() => () => stream.release(false), [stream]);
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit="cover"
      mirror={isSelfView}
      zOrder={isSelfView ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
