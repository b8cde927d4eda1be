import { formatCollectionRate } from '@homeward/contracts/finance';
import { formatMoney } from '@homeward/contracts/money';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { abbreviateNumber } from '../../ui/abbreviate-number';
import { Column } from '../../ui/layout';
import { QueryErrorState } from '../../ui/query-states';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme';
import { useCollectionReport } from '../finance/queries';
import { ChartCard } from './chart-card';

/** Uses the finance report, so that both screens show the same figures. */
export function CollectionChart(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const reportQuery = useCollectionReport();
  if (!reportQuery.data) {
    return (
      <Column style={{ width: '100%' }}>
        {reportQuery.error ? (
          <QueryErrorState query={reportQuery} />
        ) : (
          <Skeleton>
            <SkeletonBlock height={240} borderRadius={RADII.card} />
          </Skeleton>
        )}
      </Column>
    );
  }

  const { totals, paidByMonth } = reportQuery.data;
  return (
    <ChartCard
      icon="currency-cny"
      tone="info"
      title={t('overview.collections.title')}
      figure={formatCollectionRate(totals)}
      caption={t('overview.collections.caption', { amount: formatMoney(totals.overdueMinor) })}
      isEmpty={totals.billedMinor === 0}
      emptyMessage={t('overview.collections.empty')}
      bars={paidByMonth.map(({ month, totalMinor }) => ({
        label: format(parseISO(month), language === 'zh' ? 'M月' : 'MMM'),
        value: totalMinor,
        valueLabel: abbreviateNumber(Math.round(totalMinor / 100), language),
      }))}
    />
  );
}
