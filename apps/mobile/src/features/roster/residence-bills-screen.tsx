import type { Residence } from '@homeward/contracts/roster';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { QueryGate } from '../../ui/query-content';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { ItemBillRow } from '../bills/bill-rows';
import { useCompoundBills } from '../bills/queries';
import { useRouteResidence } from './residence-queries';

function ResidenceBills({ residence }: { residence: Residence }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const { id: residenceId, buildingId, unitId, address } = residence;
  const params = { buildingId, unitId, roomNumber: address.roomNumber };
  const issueButton = (
    <Button
      icon="plus"
      label={t('finance.issue.title')}
      onPress={() => router.push({ pathname: '/staff-bills/new', params })}
    />
  );
  return (
    <Screen title={formatAddress(address)} footer={issueButton}>
      <QueryList
        query={useCompoundBills({ filter: 'all', residenceId })}
        renderItem={(bill) => (
          <ItemBillRow bill={bill} onPress={() => router.push(`/staff-bills/${bill.id}`)} />
        )}
        emptyState={
          <StateView
            icon="receipt-text-outline"
            title={t('roster.residence.noBills')}
            message={t('roster.residence.noBillsHint')}
          />
        }
      />
    </Screen>
  );
}

export function ResidenceBillsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryGate title={t('bills.title')} query={useRouteResidence()} skeleton={<SkeletonRows />}>
      {(residence) => <ResidenceBills residence={residence} />}
    </QueryGate>
  );
}
