import { nanoid } from 'nanoid';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useTimeout } from '../../services/use-timeout';
import { Overlay } from '../../ui/overlay';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBackButton } from '../../ui/use-back-button';
import { BindingProvider } from '../bindings/binding-selection';
import { useBindings } from '../bindings/queries';
import { ActiveCall } from './active-call';
import { CallLayout } from './call-layout';
import { type LiveCall, useLeaveCall, useLiveCalls } from './queries';

const RESULT_DISPLAY_MS = 2_000;

function FinishedCall({
  doorName,
  statusText,
  onClose,
}: {
  doorName: string;
  statusText: string;
  onClose: () => void;
}): ReactElement {
  useTimeout(RESULT_DISPLAY_MS, onClose);
  useAnnouncement(statusText);
  return <CallLayout doorName={doorName} statusText={statusText} />;
}

function CallScreen({ call, onClose }: { call: LiveCall; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [peerId] = useState(nanoid);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const leaveCall = useLeaveCall(call.id, peerId);
  const binding = useBindings().data?.find(({ id }) => id === call.bindingId);
  // Ends the call on a phone that has lost its connection.
  useTimeout(call.remainingMs, () => setHasTimedOut(true));
  useEffect(() => Keyboard.dismiss(), []);
  // Otherwise Android's back button would navigate the screens below the call.
  useBackButton(true, () => undefined);

  function handleLeave(): void {
    leaveCall.mutate();
    onClose();
  }

  const resultProps = { doorName: call.doorName, onClose };
  if (call.status === 'ended' || call.hasDeclined || hasTimedOut || !binding) {
    return (
      <FinishedCall
        {...resultProps}
        statusText={call.isDoorOpened ? t('calls.doorOpened') : t('calls.ended')}
      />
    );
  }
  if (call.status === 'connected' && call.answeredByPeerId !== peerId) {
    return <FinishedCall {...resultProps} statusText={t('calls.answeredElsewhere')} />;
  }
  return (
    <BindingProvider binding={binding}>
      <ActiveCall call={call} peerId={peerId} onLeave={handleLeave} />
    </BindingProvider>
  );
}

function shouldRing({ status, hasDeclined, isDoorOpened, expiryTime }: LiveCall): boolean {
  return status === 'ringing' && !hasDeclined && !isDoorOpened && expiryTime > Date.now();
}

/** Covers every screen during a call. A second call waits until the first has closed. */
export function IncomingCallOverlay(): ReactElement | null {
  const liveCalls = useLiveCalls();
  const [shownCall, setShownCall] = useState<LiveCall>();
  const [closedCallIds, setClosedCallIds] = useState<string[]>([]);

  if (!shownCall) {
    const ringingCall = liveCalls.find(
      (call) => shouldRing(call) && !closedCallIds.includes(call.id),
    );
    if (ringingCall) setShownCall(ringingCall);
    return null;
  }

  // The server's list omits a call that has ended.
  const call = liveCalls.find(({ id }) => id === shownCall.id) ?? { ...shownCall, status: 'ended' };

  function closeCall(): void {
    setClosedCallIds([...closedCallIds, call.id]);
    setShownCall(undefined);
  }

  return (
    <Overlay>
      <CallScreen key={call.id} call={call} onClose={closeCall} />
    </Overlay>
  );
}
