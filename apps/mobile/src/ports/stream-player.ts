/** A muted HLS player that fills its parent, and plays while it is mounted. */
export interface StreamPlayerProps {
  url: string;
  contentFit: 'cover' | 'contain';
  onStatusChange: (status: 'connecting' | 'playing' | 'failed') => void;
}
