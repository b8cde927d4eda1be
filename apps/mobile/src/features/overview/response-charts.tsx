import { ALARM_RESPONSE_DAY_COUNT, type Overview } from '@homeward/contracts/overview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bar } from '../../ui/bar-chart';
import { ChartCard } from './chart-card';

const RESPONSE_BUCKETS = ['within30Seconds', 'within60Seconds', 'later', 'unanswered'] as const;
const AGE_BUCKETS = ['within1Day', 'within3Days', 'within7Days', 'older'] as const;

function toCountBar(label: string, count: number): Bar {
  return { label, value: count, valueLabel: String(count) };
}

export function AlarmResponseChart({ alarms }: Pick<Overview, 'alarms'>): ReactElement {
  const { t } = useTranslation();
  const seconds = alarms.medianResponseSeconds;
  const bars = RESPONSE_BUCKETS.map((bucket) =>
    toCountBar(t(`overview.alarms.${bucket}`), alarms.counts[bucket]),
  );
  return (
    <ChartCard
      icon="alarm-light-outline"
      tone="warning"
      title={t('overview.alarms.title')}
      figure={seconds === null ? '–' : t('overview.alarms.seconds', { seconds })}
      caption={t('overview.alarms.caption', { dayCount: ALARM_RESPONSE_DAY_COUNT })}
      isEmpty={bars.every((bar) => bar.value === 0)}
      emptyMessage={t('overview.alarms.empty')}
      bars={bars}
      highlightedBar="largest"
    />
  );
}

export function TicketAgeChart({ ticketCounts }: Pick<Overview, 'ticketCounts'>): ReactElement {
  const { t } = useTranslation();
  const bars = AGE_BUCKETS.map((bucket) =>
    toCountBar(t(`overview.tickets.${bucket}`), ticketCounts[bucket]),
  );
  const totalCount = bars.reduce((sum, bar) => sum + bar.value, 0);
  return (
    <ChartCard
      icon="wrench-outline"
      tone="info"
      title={t('overview.tickets.title')}
      figure={String(totalCount)}
      caption={t('overview.tickets.caption')}
      isEmpty={totalCount === 0}
      emptyMessage={t('overview.tickets.empty')}
      bars={bars}
      highlightedBar="largest"
    />
  );
}
