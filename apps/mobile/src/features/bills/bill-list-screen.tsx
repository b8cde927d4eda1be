import type { Bill } from '@homeward/contracts/bills';
import { formatMoney } from '@homeward/contracts/money';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLoadedItems } from '../../api/query-types';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { FigureCard } from '../../ui/figure-card';
import { QueryContent } from '../../ui/query-content';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SkeletonBlock } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { RADII } from '../../ui/theme';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { useBinding } from '../bindings/binding-selection';
import { ItemBillRow } from './bill-rows';
import { MonthlyChart } from './monthly-chart';
import { useBillSummary, useOwnBills } from './queries';

const TABS = ['unpaid', 'paid'] as const;

function TotalDueCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const { address, canPay } = useBinding();
  const { data: summary, isPending } = useBillSummary();
  if (!canPay) return <Banner tone="info" icon="lock-outline" message={t('bills.notPermitted')} />;
  if (isPending) return <SkeletonBlock height={128} borderRadius={RADII.hero} />;
  if (!summary || !address) return null;

  return (
    <FigureCard
      label={t('bills.totalDue')}
      figure={formatMoney(summary.dueMinor)}
      caption={`${formatAddress(address)} · ${t('bills.billCount', { count: summary.billCount })}`}
    />
  );
}

function OwnBillRow({ bill }: { bill: Bill }): ReactElement {
  return <ItemBillRow bill={bill} onPress={() => router.push(`/bills/${bill.id}`)} />;
}

interface TabProps {
  header: ReactNode;
  onShowOtherTab: () => void;
}

/** A residence has few unpaid bills, so they share one scroll view with the chart below them. */
function UnpaidBills({ header, onShowOtherTab }: TabProps): ReactElement {
  const { t } = useTranslation();
  const billsQuery = useOwnBills('unpaid');
  const bills = getLoadedItems(billsQuery.data);
  const monthlyTotals = useBillSummary().data?.paidByMonth ?? [];

  return (
    <QueryContent query={billsQuery}>
      {() => (
        <>
          {header}
          {bills.length > 0 ? (
            <RowGroup>
              {bills.map((bill) => (
                <OwnBillRow key={bill.id} bill={bill} />
              ))}
              {billsQuery.hasNextPage && (
                <Button
                  tone="plain"
                  label={t('common.loadMore')}
                  isLoading={billsQuery.isFetchingNextPage}
                  onPress={() => void billsQuery.fetchNextPage()}
                />
              )}
            </RowGroup>
          ) : (
            <StateView
              icon="receipt-text-check-outline"
              title={t('bills.empty.unpaidTitle')}
              message={t('bills.empty.unpaidMessage')}
            >
              <Button tone="primary" label={t('bills.empty.showPaid')} onPress={onShowOtherTab} />
            </StateView>
          )}
          <MonthlyChart title={t('bills.chartTitle')} totals={monthlyTotals} />
        </>
      )}
    </QueryContent>
  );
}

function PaidBills({ header, onShowOtherTab }: TabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useOwnBills('paid')}
      header={header}
      renderItem={(bill) => <OwnBillRow bill={bill} />}
      emptyState={
        <StateView
          icon="receipt-text-outline"
          title={t('bills.empty.paidTitle')}
          message={t('bills.empty.paidMessage')}
        >
          <Button tone="primary" label={t('bills.empty.showUnpaid')} onPress={onShowOtherTab} />
        </StateView>
      }
    />
  );
}

export function BillListScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useTabParameter(TABS);
  const header = (
    <>
      <TotalDueCard />
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`bills.filters.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen title={t('bills.title')}>
      {tab === 'unpaid' ? (
        <UnpaidBills header={header} onShowOtherTab={() => setTab('paid')} />
      ) : (
        <PaidBills header={header} onShowOtherTab={() => setTab('unpaid')} />
      )}
    </Screen>
  );
}
