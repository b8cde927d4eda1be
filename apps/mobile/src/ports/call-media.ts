import type { NegotiableConnection, PeerConfiguration } from '@homeward/contracts/calls';

// These interfaces are the parts of the WebRTC API that a call uses.

export type TrackKind = 'audio' | 'video';

export interface MediaTrack {
  stop(): void;
}

export interface Transceiver {
  direction: string;
  sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  /** On a phone, `track` is null until the answer has arrived. */
  receiver: { track: MediaTrack | null };
}

export type PeerConnection = NegotiableConnection & {
  readonly connectionState: string;
  readonly signalingState: string;
  addTransceiver(kind: TrackKind, options: { direction: 'sendrecv' | 'inactive' }): Transceiver;
  addEventListener(type: 'connectionstatechange' | 'track', listener: () => void): void;
  close(): void;
};

export interface CallMedia {
  createPeerConnection: (configuration: PeerConfiguration) => PeerConnection;
  /** Asks for the permission on first use, and rejects when it is denied. */
  captureTrack: (kind: TrackKind) => Promise<{ track: MediaTrack; release: () => void }>;
  /** Routes audio to the loudspeaker or a headset until the returned function is called. */
  startLoudspeaker: () => () => void;
}

/** A video view that fills its parent. */
export interface CallVideoProps {
  track: MediaTrack;
  /** The user's own picture is mirrored, and lies above the caller's. */
  isSelfView?: boolean;
}
