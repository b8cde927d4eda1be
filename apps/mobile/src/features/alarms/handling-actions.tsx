import type { Alarm } from '@homeward/contracts/alarms';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CallPersonButton } from '../../ui/call-person-button';
import { ButtonRow } from '../../ui/screen';
import { useAcceptAlarm } from './queries';

export function CallSenderButton({ alarm }: { alarm: Alarm }): ReactElement | null {
  if (alarm.isOwn || !alarm.senderPhoneNumber) return null;
  return <CallPersonButton name={alarm.senderName} phoneNumber={alarm.senderPhoneNumber} />;
}

/** The staff's buttons for an open alarm. */
export function HandlingActions({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const acceptAlarm = useAcceptAlarm(alarm);

  return (
    <>
      <ErrorBanner error={acceptAlarm.error} />
      <ButtonRow>
        <CallSenderButton alarm={alarm} />
        {alarm.status === 'raised' ? (
          <Button
            fill
            label={t('alarms.accept')}
            isLoading={acceptAlarm.isPending}
            onPress={acceptAlarm.mutate}
          />
        ) : (
          <Button
            fill
            label={t('alarms.closure.title')}
            onPress={() => router.push(`/alarms/${alarm.id}/close`)}
          />
        )}
      </ButtonRow>
    </>
  );
}
