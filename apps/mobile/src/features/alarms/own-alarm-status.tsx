import { type Alarm, ALARM_ESCALATION_DELAY_MS } from '@homeward/contracts/alarms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../services/use-current-time';
import { ErrorBanner } from '../../ui/banner';
import { Section } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { AlarmBadges, useAlarmOrigin } from './alarm-labels';
import { AlarmTypePicker } from './alarm-type-picker';
import { useChangeAlarmType, useReportMistake } from './queries';

export function OwnAlarmHeading({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const origin = useAlarmOrigin(alarm);
  // The phone's clock prompts the call even when the escalation's event never arrives.
  const isOverdue = useCurrentTime() - Date.parse(alarm.createdAt) >= ALARM_ESCALATION_DELAY_MS;
  const isUnanswered = alarm.status === 'raised' && (isOverdue || alarm.escalatedAt !== null);
  const headline = t(`alarms.headlines.${isUnanswered ? 'unanswered' : alarm.status}`);
  useAnnouncement(headline);

  return (
    <Column gap={4}>
      <Text role="heading" variant="headline" color={isUnanswered ? 'error' : 'onSurface'}>
        {headline}
      </Text>
      <Text color="onSurfaceVariant">{`${t(`alarms.typeTitles.${alarm.type}`)} · ${origin}`}</Text>
      <AlarmBadges alarm={alarm} />
    </Column>
  );
}

/** Lets the sender say afterwards what is happening. */
export function OwnAlarmTypeSection({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const changeType = useChangeAlarmType(alarm.id);
  return (
    <Section title={t('alarms.typeQuestion')}>
      <AlarmTypePicker value={alarm.type} onChange={changeType.mutate} />
      <ErrorBanner error={changeType.error} />
    </Section>
  );
}

export function ReportMistakeButton({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const reportMistake = useReportMistake(alarm.id);
  return (
    <ConfirmedButton
      tone="neutral"
      label={t('alarms.mistake.action')}
      confirmation={{
        icon: 'undo-variant',
        title: t('alarms.mistake.title'),
        message: t('alarms.mistake.message'),
        confirmLabel: t('alarms.mistake.confirm'),
        cancelLabel: t('alarms.mistake.cancel'),
      }}
      successMessage={t('alarms.mistake.success')}
      onConfirm={reportMistake.mutateAsync}
    />
  );
}
