import type { Alarm } from '@homeward/contracts/alarms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { createTimelineStep, Timeline, TimelineNote, type TimelineStep } from '../../ui/timeline';

export function AlarmTimeline({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime, formatList } = useFormat();
  const { escalatedAt, acceptedAt, acceptedByName, closedAt, outcome, closingNote } = alarm;

  const recipients = [t('alarms.steps.staffCount', { count: alarm.notifiedStaffCount })];
  if (alarm.notifiedContactCount > 0)
    recipients.push(t('alarms.steps.contactCount', { count: alarm.notifiedContactCount }));

  const steps: TimelineStep[] = [
    {
      ...createTimelineStep(t('alarms.steps.sent'), formatShortTime(alarm.createdAt)),
      description: t('alarms.steps.notified', { recipients: formatList(recipients) }),
    },
  ];
  if (escalatedAt)
    steps.push(createTimelineStep(t('alarms.steps.escalated'), formatShortTime(escalatedAt)));
  if (acceptedAt || !closedAt) {
    const title = acceptedByName
      ? t('alarms.acceptedBy', { name: acceptedByName })
      : t('alarms.steps.acceptance');
    steps.push(createTimelineStep(title, acceptedAt && formatShortTime(acceptedAt)));
  }
  steps.push({
    ...createTimelineStep(
      outcome ? t(`alarms.outcomes.${outcome}`) : t('alarms.steps.closure'),
      closedAt && formatShortTime(closedAt),
    ),
    content: closingNote !== null && <TimelineNote text={closingNote} />,
  });

  return (
    <Card>
      <Timeline steps={steps} />
    </Card>
  );
}
