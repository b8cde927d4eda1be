import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StreamPlayerProps } from '../ports/stream-player';

const STREAM_STATUSES = {
  idle: 'connecting',
  loading: 'connecting',
  readyToPlay: 'playing',
  error: 'failed',
} as const;

export function NativeStreamPlayer({
  url,
  contentFit,
  onStatusChange,
}: StreamPlayerProps): ReactElement {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.muted = true;
    // Another mode would stop a sounding alarm.
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.play();
  });
  useEventListener(player, 'statusChange', ({ status }) => onStatusChange(STREAM_STATUSES[status]));
  useEventListener(player, 'playToEnd', () => onStatusChange('failed'));

  return (
    <VideoView
      player={player}
      contentFit={contentFit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores the tile's rounded clipping.
      surfaceType="textureView"
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
