import { formatBuildingName } from '@homeward/contracts/compounds';
import { type CollectionReport, formatCollectionRate } from '@homeward/contracts/finance';
import { formatMoney } from '@homeward/contracts/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Amount } from '../../ui/amount';
import { Banner } from '../../ui/banner';
import { Card, RowGroup, Section } from '../../ui/card';
import { FigureCard } from '../../ui/figure-card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProgressMeter } from '../../ui/progress-meter';
import { QueryContent } from '../../ui/query-content';
import { Text } from '../../ui/text';
import { type Tile, TileGrid } from '../../ui/tile-grid';
import { useHasStaffRole } from '../bindings/binding-selection';
import { MonthlyChart } from '../bills/monthly-chart';
import { useWaitingCreditCount } from '../reconciliation/queries';
import { useCollectionReport } from './queries';
import { ReminderButton } from './reminder-button';

function MissingAccountBanner(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasStaffRole('admin');
  const action = { label: t('common.add'), onPress: () => router.push('/compound-settings') };
  return (
    <Banner
      tone="warning"
      icon="bank-off-outline"
      title={isAdmin ? undefined : t('finance.askAdmin')}
      message={t('finance.noBankAccount')}
      action={isAdmin ? action : undefined}
    />
  );
}

function DailyTasks(): ReactElement {
  const { t } = useTranslation();
  const tiles: Tile[] = [
    {
      label: t('finance.bills'),
      icon: 'receipt-text-outline',
      tone: 'primary',
      path: '/staff-bills',
    },
    {
      label: t('finance.issue.title'),
      icon: 'receipt-text-plus-outline',
      tone: 'primary',
      path: '/staff-bills/new',
    },
    {
      label: t('reconciliation.import.tile'),
      icon: 'bank-outline',
      tone: 'info',
      path: '/credits/import',
    },
    {
      label: t('reconciliation.tile'),
      icon: 'scale-balance',
      tone: 'warning',
      path: '/credits',
      badgeCount: useWaitingCreditCount(),
    },
  ];
  return (
    <Card>
      <TileGrid tiles={tiles} />
    </Card>
  );
}

function BuildingRow({
  building,
}: {
  building: CollectionReport['buildings'][number];
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const rate = t('finance.report.buildingRate', { rate: formatCollectionRate(building) });
  const homes = t('finance.report.overdueHomes', { count: building.overdueResidenceCount });
  return (
    <ListRow
      title={formatBuildingName(building.name, language)}
      trailing={
        <Column align="flex-end">
          <Amount
            amountMinor={building.overdueMinor}
            color={building.overdueMinor > 0 ? 'warning' : 'onSurfaceVariant'}
          />
          <Text variant="caption">{homes}</Text>
        </Column>
      }
      onPress={() => router.push(`/staff-bills?tab=overdue&buildingId=${building.id}`)}
    >
      <ProgressMeter label={rate} value={building.paidMinor} max={building.billedMinor} />
    </ListRow>
  );
}

function Arrears({ report: { totals, buildings } }: { report: CollectionReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('finance.report.arrears')}>
      <RowGroup>
        <ListRow
          title={t('finance.report.overdueTotal', { amount: formatMoney(totals.overdueMinor) })}
          subtitle={t('finance.report.overdueHomes', { count: totals.overdueResidenceCount })}
          trailing={totals.overdueMinor > 0 && <ReminderButton scope={{}} />}
        />
        {buildings.map((building) => (
          <BuildingRow key={building.id} building={building} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function FinanceSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useCollectionReport()}>
      {(report) => (
        <>
          {!report.hasBankAccount && <MissingAccountBanner />}
          <FigureCard
            label={t('finance.report.rate')}
            figure={formatCollectionRate(report.totals)}
            caption={t('finance.report.totals', {
              paid: formatMoney(report.totals.paidMinor),
              billed: formatMoney(report.totals.billedMinor),
            })}
          />
          <DailyTasks />
          <MonthlyChart title={t('finance.report.chart')} totals={report.paidByMonth} />
          {report.buildings.length > 0 && <Arrears report={report} />}
        </>
      )}
    </QueryContent>
  );
}
