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
}

/**
 * Offers audio and video without tracks. The phone sends nothing until `replaceTrack` adds one, which
 * needs no second negotiation. Returns the function that closes the connection.
 */
function openPeerConnection(
  { callMedia, realtimeClient }: Services,
  call: IncomingCall,
  peerId: string,
  reportChange: (change: Partial<PeerState>) => void,
): () => void {
  const connection = callMedia.createPeerConnection(call.peerConfiguration);
  const transceivers = {
    audio: connection.addTransceiver('audio', { direction: 'sendrecv' }),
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

  connection.addEventListener('track', () =>
    reportChange({ transceivers, remoteVideoTrack: transceivers.video.receiver.track }),
  );
  connection.addEventListener('connectionstatechange', () => {
    if (connection.connectionState === 'failed') reportFailure();
    else
      reportChange({
        status: connection.connectionState === 'connected' ? 'connected' : 'connecting',
      });
  });

  // An app that opens during a call learns of it before its WebSocket is ready.
  if (realtimeClient.isReady) link.sendOffer().catch(reportFailure);
  const unsubscribe = realtimeClient.subscribeToEvents((event) => {
    if (event.type === 'ready' && connection.connectionState === 'new')
      link.sendOffer().catch(reportFailure);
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
  useTimeout(state.status === 'connecting' ? CONNECTION_TIMEOUT_MS : null, () =>
    applyChange({ status: 'failed' }),
  );
  return state;
}
