import { formatMoney, type MonthlyTotal } from '@homeward/contracts/money';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { abbreviateNumber } from '../../ui/abbreviate-number';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Renders nothing while every month is empty. */
export function MonthlyChart({
  title,
  totals,
}: {
  title: string;
  totals: MonthlyTotal[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { language, formatMonth } = useFormat();
  const sumMinor = totals.reduce((sum, { totalMinor }) => sum + totalMinor, 0);
  if (sumMinor === 0) return null;

  return (
    <Card>
      <Row wrap gap={4} justify="space-between">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" isTabular>
          {t('bills.chartTotal', { amount: formatMoney(sumMinor) })}
        </Text>
      </Row>
      <BarChart
        bars={totals.map(({ month, totalMinor }) => ({
          label: formatMonth(parseISO(month)),
          value: totalMinor,
          valueLabel: abbreviateNumber(Math.round(totalMinor / 100), language),
        }))}
      />
    </Card>
  );
}
