import type { Localized } from '@homeward/contracts/common';
import { mdiAccountVoice, mdiAlertOutline, mdiPhoneHangup, mdiPhoneRing } from '@mdi/js';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { getErrorCode } from '../api';
import { useDependencies } from '../dependencies';
import { getVerdictStatus } from '../kiosk/verdicts';
import { MESSAGES } from '../messages';
import { Icon } from '../ui/icon';
import { Label } from '../ui/label';
import { type Status, StatusOverlay } from '../ui/status-overlay';
import {
  type OutgoingCallOptions,
  type OutgoingCallState,
  startOutgoingCall,
} from './outgoing-call';

const RESULT_DISPLAY_MS = 4_000;

function getResultStatus({ call, error }: OutgoingCallState): Status | undefined {
  if (error) {
    const title =
      getErrorCode(error) === 'tooManyRequests' ? MESSAGES.tooManyTries : MESSAGES.callFailed;
    return { tone: 'warning', icon: mdiAlertOutline, title, message: MESSAGES.askGuard };
  }
  if (call?.isDoorOpened) return getVerdictStatus({ result: 'ok' });
  if (call?.status !== 'ended') return undefined;
  return {
    tone: 'warning',
    icon: mdiPhoneHangup,
    title: call.answeredByPeerId ? MESSAGES.callEnded : MESSAGES.noAnswer,
  };
}

/** A video element plays nothing until it has a frame, so the audio has its own element. */
function RemoteMedia({ stream }: { stream: MediaStream }): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasVideo, setHasVideo] = useState(true);

  useEffect(() => {
    if (audioRef.current) audioRef.current.srcObject = new MediaStream(stream.getAudioTracks());
    if (videoRef.current) videoRef.current.srcObject = stream;
    // Otherwise the last frame would stay after the resident turns the camera off.
    for (const track of stream.getVideoTracks())
      track.onmute = track.onunmute = () => setHasVideo(!track.muted);
  }, [stream]);

  return (
    <>
      <audio ref={audioRef} autoPlay />
      <video ref={videoRef} autoPlay muted playsInline hidden={!hasVideo} />
    </>
  );
}

interface CallScreenProps extends OutgoingCallOptions {
  callee: Localized;
  onClose: () => void;
}

export function CallScreen({ callee, onClose, ...callOptions }: CallScreenProps): ReactElement {
  const dependencies = useDependencies();
  const [state, setState] = useState<OutgoingCallState>({});
  const resultStatus = getResultStatus(state);
  const isConnected = state.call?.status === 'connected';

  const startCall = useEffectEvent(() =>
    startOutgoingCall(dependencies, callOptions, (change) =>
      setState((current) => ({ ...current, ...change })),
    ),
  );
  useEffect(() => startCall(), []);

  const resultTone = resultStatus?.tone;
  useEffect(() => {
    if (resultTone) dependencies.playSound(resultTone === 'success' ? 'success' : 'failure');
  }, [dependencies, resultTone]);

  // The call's own timeout frees the screen when the connection is lost.
  const closeDelayMs =
    (resultStatus ? 0 : (state.call?.remainingMs ?? RESULT_DISPLAY_MS)) + RESULT_DISPLAY_MS;
  const closeScreen = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(() => closeScreen(), closeDelayMs);
    return () => clearTimeout(timer);
  }, [closeDelayMs]);

  return (
    <section className="call">
      {state.remoteStream && <RemoteMedia stream={state.remoteStream} />}
      <div className={isConnected ? 'emblem' : 'emblem ringing'}>
        <Icon path={isConnected ? mdiAccountVoice : mdiPhoneRing} />
      </div>
      <h2>
        <Label text={callee} />
      </h2>
      <p>
        <Label text={isConnected ? MESSAGES.speakNow : MESSAGES.calling} />
      </p>
      <button type="button" onClick={onClose}>
        <Icon path={mdiPhoneHangup} />
        <Label text={MESSAGES.hangUp} />
      </button>
      {resultStatus && <StatusOverlay {...resultStatus} onDismiss={onClose} />}
    </section>
  );
}
