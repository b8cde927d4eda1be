import type { AlarmType } from '@homeward/contracts/alarms';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { ConfirmationSheet } from '../../ui/confirmation';
import { SendStateSheet } from './send-state-sheet';
import { useAlarmSender } from './use-alarm-sender';
import { type HoldState, useHoldGesture } from './use-hold-gesture';

/** How far a finger can slide off the button without ending the hold. */
const PRESS_RETENTION_OFFSET = 60;

interface AlarmTriggerProps {
  type: AlarmType;
  /** Replaces the visible text for screen readers. */
  label?: string;
  style: StyleProp<ViewStyle>;
  onTap?: () => void;
  children: (holdState: HoldState) => ReactNode;
}

/** Sends an alarm after a hold, or after a confirmation when a screen reader activates it. */
export function AlarmTrigger({
  type,
  label,
  style,
  onTap,
  children,
}: AlarmTriggerProps): ReactElement {
  const { t } = useTranslation();
  const sender = useAlarmSender(type);
  const [isConfirming, setIsConfirming] = useState(false);
  const { pressableProps, ...holdState } = useHoldGesture({
    onStart: sender.prepareAlarm,
    onCancel: sender.discardPreparedAlarm,
    onComplete: sender.sendAlarm,
    onTap,
  });

  function confirmAlarm(): void {
    setIsConfirming(false);
    sender.sendAlarm();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={t('alarms.send')}
        // TalkBack sends the `activate` action, and VoiceOver an accessibility tap.
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => setIsConfirming(true)}
        onAccessibilityTap={() => setIsConfirming(true)}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        style={style}
        {...pressableProps}
      >
        {children(holdState)}
      </Pressable>
      <ConfirmationSheet
        isVisible={isConfirming}
        icon="alarm-light-outline"
        title={t('alarms.confirmation.title')}
        message={t('alarms.confirmation.message')}
        confirmLabel={t('alarms.confirmation.confirm')}
        onConfirm={confirmAlarm}
        onClose={() => setIsConfirming(false)}
      />
      <SendStateSheet sender={sender} />
    </>
  );
}
