import {
  type CallRequest,
  type GateCall,
  gateCallSchema,
  selectLaterState,
} from '@homeward/contracts/calls';
import type { RealtimeClient } from '@homeward/contracts/realtime-client';
import { z } from 'zod';
import { sendRequest } from '../api';
import type { GateDependencies } from '../dependencies';
import { captureSnapshot } from '../snapshot';
import { CallMedia } from './call-media';

export interface OutgoingCallOptions {
  request: CallRequest;
  camera: MediaStream | null | undefined;
  realtimeClient: RealtimeClient;
}

export interface OutgoingCallState {
  call?: GateCall;
  remoteStream?: MediaStream;
  error?: unknown;
}

/** A phone whose media fails says so, and can still open the door. */
function ignoreError(): void {}

/** Starts a call and reports each change. The returned function hangs up. */
export function startOutgoingCall(
  dependencies: GateDependencies,
  { request, camera, realtimeClient }: OutgoingCallOptions,
  reportChange: (change: OutgoingCallState) => void,
): () => void {
  let currentCall: GateCall | undefined;
  let media: CallMedia | undefined;

  function applyCall(call: GateCall): void {
    // The server first ends a call that an earlier page left behind.
    if (currentCall ? call.id !== currentCall.id : call.status === 'ended') return;
    currentCall = selectLaterState(currentCall, call);
    media ??= new CallMedia(call, {
      cameraTrack: camera?.getVideoTracks()[0] ?? null,
      openMicrophone: dependencies.openMicrophone,
      sendMessage: (message) => realtimeClient.sendMessage(message),
      onRemoteStream: (remoteStream) => reportChange({ remoteStream }),
    });
    media.updateCall(currentCall).catch(ignoreError);
    reportChange({ call: currentCall });
  }

  async function uploadSnapshot({ id }: GateCall): Promise<void> {
    if (camera)
      await sendRequest(
        dependencies,
        `/calls/${id}/snapshot`,
        z.undefined(),
        await captureSnapshot(camera),
      );
  }

  const unsubscribe = realtimeClient.subscribeToEvents((event) => {
    if (event.type === 'gateCallChanged') applyCall(event.call);
    if (event.type === 'callSignal') media?.receiveSignal(event).catch(ignoreError);
    if (event.type === 'ready' && currentCall)
      sendRequest(dependencies, `/calls/${currentCall.id}`, gateCallSchema).then(
        applyCall,
        ignoreError,
      );
  });

  const startedCall = sendRequest(dependencies, '/calls', gateCallSchema, request);
  startedCall.then(applyCall, (error: unknown) => reportChange({ error }));
  startedCall.then(uploadSnapshot).catch(ignoreError);

  return () => {
    unsubscribe();
    media?.closeConnections();
    // Without this request, the server ends the call at its timeout.
    startedCall
      .then(({ id }) => sendRequest(dependencies, `/calls/${id}/end`, z.undefined(), {}))
      .catch(ignoreError);
  };
}
