import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, MediaStreamTrack, RTCView } from 'react-native-webrtc';
import type { CallVideoProps } from '../ports/call-media';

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
