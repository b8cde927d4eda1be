import type { IncomingCall } from '@homeward/contracts/calls';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrackKind } from '../../ports/call-media';
import { useServices } from '../../services/services';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Row } from '../../ui/layout';
import { OpenFailureArea } from '../access/open-failure-area';
import { OPEN_STATE_ICONS, useDoorOpener } from '../access/use-door-opener';
import { CallControl } from './call-control';
import { CallLayout } from './call-layout';
import { useAnswerCall } from './queries';
import { useCallHeading } from './use-call-heading';
import { useLocalTrack } from './use-local-track';
import { usePeerConnection } from './use-peer-connection';

function OpenButton({ call }: { call: IncomingCall }): ReactElement {
  const { state, openDoor, ...labels } = useDoorOpener(
    { id: call.doorId, name: call.doorName },
    call.id,
  );
  return (
    <CallControl
      appearance="open"
      icon={OPEN_STATE_ICONS[state]}
      isLoading={state === 'opening'}
      onPress={openDoor}
      {...labels}
    />
  );
}

function PermissionBanner({ kind }: { kind: TrackKind }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <Banner
      isAlert
      tone="warning"
      icon={kind === 'audio' ? 'microphone-off' : 'video-off'}
      message={t(`calls.denied.${kind}`)}
      action={{
        label: t('common.permissions.openSettings'),
        onPress: () => void permissions.openSettings(),
      }}
    />
  );
}

interface ActiveCallProps {
  call: IncomingCall;
  peerId: string;
  onLeave: () => void;
}

/** A call that rings, or that this phone has answered. */
export function ActiveCall({ call, peerId, onLeave }: ActiveCallProps): ReactElement {
  const { t } = useTranslation();
  const { callMedia, soundPlayer, wakeLock } = useServices();
  const answerCall = useAnswerCall(call.id, peerId);
  const peer = usePeerConnection(call, peerId);
  const [isMuted, setIsMuted] = useState(false);
  const [isCameraOn, setIsCameraOn] = useState(false);

  const isAnswered = call.status === 'connected';
  const isRinging = !isAnswered && !call.isDoorOpened && !answerCall.isPending;
  const microphone = useLocalTrack(
    'audio',
    isAnswered && !isMuted ? peer.transceivers?.audio : undefined,
  );
  const camera = useLocalTrack('video', isCameraOn ? peer.transceivers?.video : undefined);
  useEffect(() => wakeLock.keepScreenAwake(), [wakeLock]);
  useEffect(
    () => (isRinging ? soundPlayer.loopSound('ringtone') : undefined),
    [soundPlayer, isRinging],
  );
  useEffect(() => (isAnswered ? callMedia.startLoudspeaker() : undefined), [callMedia, isAnswered]);

  return (
    <CallLayout
      doorName={call.doorName}
      remoteTrack={peer.status === 'failed' ? null : peer.remoteVideoTrack}
      selfTrack={camera.track}
      {...useCallHeading(call, peer.status)}
    >
      <ErrorBanner error={answerCall.error} />
      {microphone.isDenied && <PermissionBanner kind="audio" />}
      {camera.isDenied && <PermissionBanner kind="video" />}
      <OpenFailureArea isRemote>
        <Row align="flex-end">
          <CallControl
            appearance="end"
            icon="phone-hangup"
            label={isAnswered ? t('calls.hangUp') : t('calls.decline')}
            onPress={onLeave}
          />
          {isAnswered && (
            <>
              <CallControl
                appearance={isMuted ? 'toggleOn' : 'toggleOff'}
                icon={isMuted ? 'microphone-off' : 'microphone'}
                label={isMuted ? t('calls.unmute') : t('calls.mute')}
                onPress={() => setIsMuted(!isMuted)}
              />
              <CallControl
                appearance={isCameraOn ? 'toggleOn' : 'toggleOff'}
                icon={isCameraOn ? 'video' : 'video-off'}
                label={isCameraOn ? t('calls.stopCamera') : t('calls.startCamera')}
                onPress={() => setIsCameraOn(!isCameraOn)}
              />
            </>
          )}
          <OpenButton call={call} />
          {!isAnswered && (
            <CallControl
              appearance="accept"
              icon="phone"
              label={t('calls.accept')}
              isLoading={answerCall.isPending}
              onPress={answerCall.mutate}
            />
          )}
        </Row>
      </OpenFailureArea>
    </CallLayout>
  );
}
