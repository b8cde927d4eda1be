import { isEventFull, type PostEvent } from '@homeward/contracts/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ConfirmedButton } from '../../ui/confirmation';
import { ProgressMeter } from '../../ui/progress-meter';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useErrorToast } from '../../ui/use-error-toast';
import { useJoinEvent, useLeaveEvent } from './queries';

type AttendanceState = 'ended' | 'joined' | 'full' | 'join';

function getAttendanceState(event: PostEvent): AttendanceState {
  if (event.hasEnded) return 'ended';
  if (event.hasJoined) return 'joined';
  return isEventFull(event) ? 'full' : 'join';
}

function useAttendanceText({ attendeeCount, capacity }: PostEvent): string {
  const { t } = useTranslation();
  return capacity === null
    ? t('posts.attendance.count', { attendeeCount })
    : t('posts.attendance.countOfCapacity', { attendeeCount, capacity });
}

export function AttendanceMeter({ event }: { event: PostEvent }): ReactElement {
  const label = useAttendanceText(event);
  if (event.capacity === null) return <Text variant="caption">{label}</Text>;
  return <ProgressMeter label={label} value={event.attendeeCount} max={event.capacity} />;
}

export function AttendanceBadge({ event }: { event: PostEvent }): ReactElement {
  const { t } = useTranslation();
  const badges: Record<AttendanceState, BadgeProps> = {
    ended: { tone: 'neutral', label: t('posts.attendance.ended') },
    joined: { tone: 'primary', icon: 'check', label: t('posts.attendance.joined') },
    full: { tone: 'neutral', label: t('posts.attendance.full') },
    join: { tone: 'info', label: t('posts.attendance.open') },
  };
  return <Badge {...badges[getAttendanceState(event)]} />;
}

interface AttendanceButtonProps {
  postId: string;
  event: PostEvent;
  isCompact?: boolean;
}

export function AttendanceButton({
  postId,
  event,
  isCompact,
}: AttendanceButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const joinEvent = useJoinEvent(postId);
  const leaveEvent = useLeaveEvent(postId);
  const state = getAttendanceState(event);

  function handleJoin(): void {
    joinEvent.mutate(undefined, {
      onSuccess: () => showToast({ title: t('posts.attendance.joinedToast') }),
      onError: showErrorToast,
    });
  }

  if (state === 'joined') {
    return (
      <ConfirmedButton
        tone="primary"
        isCompact={isCompact}
        label={t('posts.attendance.leave')}
        onConfirm={leaveEvent.mutateAsync}
        successMessage={t('posts.attendance.leftToast')}
        confirmation={{
          icon: 'calendar-remove-outline',
          title: t('posts.attendance.leaveTitle'),
          message: t('posts.attendance.leaveMessage'),
          confirmLabel: t('posts.attendance.leave'),
          cancelLabel: t('posts.attendance.stay'),
        }}
      />
    );
  }
  return (
    <Button
      isCompact={isCompact}
      label={t(`posts.attendance.${state}`)}
      isDisabled={state !== 'join'}
      isLoading={joinEvent.isPending}
      onPress={handleJoin}
    />
  );
}
