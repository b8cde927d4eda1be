import type { Overview } from '@homeward/contracts/overview';
import { format } from 'date-fns/format';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { abbreviateNumber } from '../../ui/abbreviate-number';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ChartCard } from './chart-card';

function formatDayLabel(date: string): string {
  return format(parseISO(date), 'M/d');
}

/** Rounds down, so that `100` means that no door was offline. */
function formatPercentage(fraction: number): string {
  return String(Math.floor(fraction * 1000) / 10);
}

export function EntryChart({ days }: Pick<Overview, 'days'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const totalCount = days.reduce((sum, day) => sum + day.entryCount, 0);
  return (
    <ChartCard
      icon="door-open"
      tone="primary"
      title={t('overview.entries.title')}
      figure={abbreviateNumber(totalCount, language)}
      caption={t('overview.recentDays', { dayCount: days.length })}
      isEmpty={totalCount === 0}
      emptyMessage={t('overview.entries.empty')}
      bars={days.map(({ date, entryCount }) => ({
        label: formatDayLabel(date),
        value: entryCount,
        valueLabel: abbreviateNumber(entryCount, language),
      }))}
    />
  );
}

export function AvailabilityChart({
  days,
  outages,
}: Pick<Overview, 'days' | 'outages'>): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const fractions = days.flatMap((day) => day.availability ?? []);
  const meanFraction = fractions.reduce((sum, fraction) => sum + fraction, 0) / fractions.length;
  return (
    <ChartCard
      icon="lan-connect"
      tone="primary"
      title={t('overview.availability.title')}
      figure={`${formatPercentage(meanFraction)}%`}
      caption={t('overview.availability.caption', { dayCount: days.length })}
      isEmpty={fractions.length === 0}
      emptyMessage={t('overview.availability.empty')}
      bars={days.map(({ date, availability }) => ({
        label: formatDayLabel(date),
        value: availability ?? 0,
        valueLabel: availability === null ? '–' : formatPercentage(availability),
      }))}
    >
      {outages.map(({ id, name, offlineSeconds }) => (
        <Row key={id} wrap gap={4} justify="space-between">
          <Text variant="caption" color="onSurface">
            {name}
          </Text>
          <Text variant="caption" color="warning" isTabular>
            {t('overview.availability.offlineFor', {
              duration: formatDuration(fromUnixTime(0), fromUnixTime(offlineSeconds)),
            })}
          </Text>
        </Row>
      ))}
    </ChartCard>
  );
}
