export type StreamStatus = 'connecting' | 'playing' | 'failed';

/** A muted HLS player that fills its parent, and plays while it is mounted. */
export interface StreamPlayerProps {
  url: string;
  contentFit: 'cover' | 'contain';
  onStatusChange: (status: StreamStatus) => void;
}
