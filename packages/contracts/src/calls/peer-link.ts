import { type IceCandidate, type SessionDescription, type Signal, signalSchema } from './schemas';

/** The part of RTCPeerConnection that browsers and react-native-webrtc both implement. */
export interface NegotiableConnection {
  readonly localDescription: unknown;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(type: 'icecandidate', listener: (event: { candidate: unknown }) => void): void;
}

interface PeerLinkOptions {
  sendSignal: (signal: Signal) => void;
  /** Runs between an offer and its answer. */
  prepareAnswer?: () => Promise<void>;
}

export interface PeerLink {
  sendOffer: () => Promise<void>;
  receiveSignal: (signal: Signal) => Promise<void>;
}

/** Negotiates one end of a WebRTC connection. */
export function createPeerLink(
  connection: NegotiableConnection,
  { sendSignal, prepareAnswer }: PeerLinkOptions,
): PeerLink {
  // Across server instances, a candidate can overtake its description.
  const earlyCandidates: IceCandidate[] = [];
  let hasRemoteDescription = false;

  async function sendDescription(): Promise<void> {
    await connection.setLocalDescription();
    sendSignal(signalSchema.parse(connection.localDescription));
  }

  async function receiveDescription(description: SessionDescription): Promise<void> {
    await connection.setRemoteDescription(description);
    hasRemoteDescription = true;
    if (description.type === 'offer') {
      await prepareAnswer?.();
      await sendDescription();
    }
    for (const candidate of earlyCandidates.splice(0)) await connection.addIceCandidate(candidate);
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) sendSignal(signalSchema.parse(candidate));
  });

  return {
    sendOffer: sendDescription,
    async receiveSignal(signal) {
      if ('sdp' in signal) await receiveDescription(signal);
      else if (hasRemoteDescription) await connection.addIceCandidate(signal);
      else earlyCandidates.push(signal);
    },
  };
}
