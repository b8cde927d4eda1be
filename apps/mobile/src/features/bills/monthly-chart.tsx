import type { Language } from '@homeward/contracts/common';
import { formatMoney, type MonthlyTotal } from '@homeward/contracts/money';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Whole yuan in a few characters: `1286`, `12.9万` or `129k`. */
function abbreviateAmount(amountMinor: number, language: Language): string {
  const yuan = Math.round(amountMinor / 100);
  if (yuan < 10_000) return String(yuan);
  const thousands = Math.round(yuan / 1000);
  return language === 'zh' ? `${thousands / 10}万` : `${thousands}k`;
}

/** Renders nothing while every month is empty. */
export function MonthlyChart({
  title,
  totals,
}: {
  title: string;
  totals: MonthlyTotal[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useFormat();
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
          label: format(parseISO(month), language === 'zh' ? 'M月' : 'MMM'),
          value: totalMinor,
          valueLabel: abbreviateAmount(totalMinor, language),
        }))}
      />
    </Card>
  );
}
