import { createPeerLink, type IncomingCall } from '@homeward/contracts/calls';
import { useEffect, useEffectEvent, useState } from 'react';
import type { MediaTrack, TrackKind, Transceiver } from '../../ports/call-media';
import { type Services, useServices } from '../../services/services';
import { useTimeout } from '../../services/use-timeout';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface PeerState {
  status: 'connecting' | 'connected' | 'failed';
  remoteVideoTrack?: MediaTrack | null;
  transceivers?: Record<TrackKind, Transceiver>;
  /** Set once the first negotiation has finished. */
  negotiateAudio?: () => void;
}

/**
 * Receives the caller's video. The phone sends nothing until `replaceTrack` gives a transceiver a
 * track. Returns the function that closes the connection.
 */
function openPeerConnection(
  { callMedia, realtimeClient }: Services,
  call: IncomingCall,
  peerId: string,
  reportChange: (change: Partial<PeerState>) => void,
): () => void {
  const connection = callMedia.createPeerConnection(call.peerConfiguration);
  const transceivers = {
    // Negotiated audio would make iOS open the microphone and move the ringtone to the earpiece.
    audio: connection.addTransceiver('audio', { direction: 'inactive' }),
    video: connection.addTransceiver('video', { direction: 'sendrecv' }),
  };
  const link = createPeerLink(connection, {
    sendSignal: (signal) =>
      realtimeClient.sendMessage({
        type: 'callSignal',
        callId: call.id,
        bindingId: call.bindingId,
        peerId,
        signal,
      }),
  });

  function reportFailure(): void {
    reportChange({ status: 'failed' });
  }

  function sendOffer(): void {
    link.sendOffer().catch(reportFailure);
  }

  function negotiateAudio(): void {
    transceivers.audio.direction = 'sendrecv';
    sendOffer();
  }

  connection.addEventListener('track', () =>
    reportChange({
      transceivers,
      negotiateAudio,
      remoteVideoTrack: transceivers.video.receiver.track,
    }),
  );
  connection.addEventListener('connectionstatechange', () => {
    if (connection.connectionState === 'failed') reportFailure();
    else
      reportChange({
        status: connection.connectionState === 'connected' ? 'connected' : 'connecting',
      });
  });

  // An app that opens during a call learns of it before its WebSocket is ready.
  if (realtimeClient.isReady) sendOffer();
  const unsubscribe = realtimeClient.subscribeToEvents((event) => {
    const lacksAnswer =
      connection.connectionState === 'new' || connection.signalingState === 'have-local-offer';
    if (event.type === 'ready' && lacksAnswer) sendOffer();
    if (event.type === 'callSignal' && event.peerId === peerId)
      link.receiveSignal(event.signal).catch(reportFailure);
  });

  return () => {
    unsubscribe();
    connection.close();
  };
}

export function usePeerConnection(call: IncomingCall, peerId: string): PeerState {
  const services = useServices();
  const [state, setState] = useState<PeerState>({ status: 'connecting' });

  function applyChange(change: Partial<PeerState>): void {
    setState((current) => ({ ...current, ...change }));
  }

  const openConnection = useEffectEvent(() => {
    try {
      return openPeerConnection(services, call, peerId, applyChange);
    } catch {
      // The timeout then reports the failure, and the Open button stays.
      return undefined;
    }
  });
  useEffect(() => openConnection(), []);

  const { negotiateAudio } = state;
  const isAnswered = call.status === 'connected';
  useEffect(() => {
    if (isAnswered) negotiateAudio?.();
  }, [isAnswered, negotiateAudio]);

  useTimeout(state.status === 'connecting' ? CONNECTION_TIMEOUT_MS : null, () =>
    applyChange({ status: 'failed' }),
  );
  return state;
}
