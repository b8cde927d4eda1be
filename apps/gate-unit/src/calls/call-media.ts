import {
  type CallSignal,
  createPeerLink,
  type GateCall,
  type PeerLink,
} from '@homeward/contracts/calls';

interface CallMediaOptions {
  cameraTrack: MediaStreamTrack | null;
  openMicrophone: () => Promise<MediaStream>;
  sendMessage: (message: CallSignal) => void;
  /** Receives the audio and video of the phone that answered. */
  onRemoteStream: (stream: MediaStream) => void;
}

interface Peer {
  connection: RTCPeerConnection;
  link: PeerLink;
}

function getPeerKey(bindingId: string | null, peerId: string | null): string {
  return `${bindingId}:${peerId}`;
}

function getSender({ connection }: Peer, kind: 'audio' | 'video'): RTCRtpSender | undefined {
  return connection.getTransceivers().find(({ receiver }) => receiver.track.kind === kind)?.sender;
}

/** Sends video to every ringing phone, and exchanges audio only with the one that answers. */
export class CallMedia {
  private readonly options: CallMediaOptions;
  private readonly peers = new Map<string, Peer>();
  private call: GateCall;
  /** Set once a phone has answered. */
  private microphoneTrack: Promise<MediaStreamTrack | undefined> | undefined;

  constructor(call: GateCall, options: CallMediaOptions) {
    this.call = call;
    this.options = options;
  }

  async receiveSignal(message: CallSignal): Promise<void> {
    if (message.callId !== this.call.id) return;
    const peerKey = getPeerKey(message.bindingId, message.peerId);
    const peer = this.peers.get(peerKey) ?? this.createPeer(message);
    this.peers.set(peerKey, peer);

    await peer.link.receiveSignal(message.signal);
    // The answer can arrive before the phone's offer.
    await this.connectAnsweredPeer();
  }

  async updateCall(call: GateCall): Promise<void> {
    this.call = call;
    await this.connectAnsweredPeer();
  }

  closeConnections(): void {
    for (const { connection } of this.peers.values()) connection.close();
    void this.microphoneTrack?.then((track) => track?.stop());
  }

  private createPeer(message: CallSignal): Peer {
    const connection = new RTCPeerConnection(this.call.peerConfiguration);
    const link = createPeerLink(connection, {
      sendSignal: (signal) => this.options.sendMessage({ ...message, signal }),
      prepareAnswer: async () => {
        for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv';
        await getSender({ connection, link }, 'video')?.replaceTrack(this.options.cameraTrack);
      },
    });
    return { connection, link };
  }

  private async connectAnsweredPeer(): Promise<void> {
    const answeredPeer = this.peers.get(
      getPeerKey(this.call.answeredByBindingId, this.call.answeredByPeerId),
    );
    if (!answeredPeer?.connection.localDescription || this.microphoneTrack) return;

    this.microphoneTrack = this.options.openMicrophone().then(
      (stream) => stream.getAudioTracks()[0],
      () => undefined,
    );
    for (const peer of this.peers.values()) if (peer !== answeredPeer) peer.connection.close();
    this.options.onRemoteStream(
      new MediaStream(answeredPeer.connection.getReceivers().map(({ track }) => track)),
    );
    await getSender(answeredPeer, 'audio')?.replaceTrack((await this.microphoneTrack) ?? null);
  }
}
