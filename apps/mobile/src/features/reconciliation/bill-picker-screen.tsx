import type { AddressedBill } from '@homeward/contracts/bills';
import { formatMoney } from '@homeward/contracts/money';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { SearchBar, useDebouncedSearch } from '../../ui/search-bar';
import { StateView } from '../../ui/state-view';
import { AddressedBillRow } from '../bills/bill-rows';
import { useCompoundBills } from '../bills/queries';
import { ApplicationSheet } from './application-sheet';
import { useCredit } from './queries';

export function BillPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const credit = useCredit(useLocalSearchParams<{ creditId: string }>().creditId).data;
  const [searchText, setSearchText] = useState('');
  const [selectedBill, setSelectedBill] = useState<AddressedBill | null>(null);

  return (
    <Screen title={t('reconciliation.chooseBill')}>
      <FixedContent>
        <SearchBar label={t('bills.search.label')} value={searchText} onChange={setSearchText} />
      </FixedContent>
      <QueryList
        query={useCompoundBills({ filter: 'unpaid', search: useDebouncedSearch(searchText) })}
        header={
          credit && (
            <Banner
              tone="info"
              icon="bank-transfer-in"
              title={`${credit.payerName || t('reconciliation.unknownPayer')} · ${formatMoney(credit.unappliedMinor)}`}
              message={credit.memo || t('reconciliation.noMemo')}
            />
          )
        }
        renderItem={(bill) => (
          <AddressedBillRow bill={bill} onPress={() => setSelectedBill(bill)} />
        )}
        emptyState={
          <StateView
            icon="text-search"
            title={t('bills.search.emptyTitle')}
            message={t('bills.search.emptyMessage')}
          />
        }
      />
      {credit && selectedBill && (
        <ApplicationSheet
          credit={credit}
          bill={selectedBill}
          onClose={() => setSelectedBill(null)}
        />
      )}
    </Screen>
  );
}
