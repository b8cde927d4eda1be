import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { ItemBillRow } from '../bills/bill-rows';
import { useCompoundBills } from '../bills/queries';

export function ResidenceBillsScreen(): ReactElement {
  const { t } = useTranslation();
  const { residenceId } = useLocalSearchParams<{ residenceId: string }>();
  return (
    <Screen title={t('bills.title')}>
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
          >
            <Button
              tone="primary"
              label={t('finance.issue.title')}
              onPress={() => router.push('/staff-bills/new')}
            />
          </StateView>
        }
      />
    </Screen>
  );
}
