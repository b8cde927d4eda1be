import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { SearchBar, useDebouncedSearch } from '../../ui/search-bar';
import { SegmentedControl } from '../../ui/segmented-control';
import { StateView } from '../../ui/state-view';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { AddressedBillRow } from '../bills/bill-rows';
import { useCompoundBills } from '../bills/queries';
import { useCompoundPath } from '../bindings/binding-selection';
import { BuildingFilter } from '../compounds/building-filter';
import { useCompound } from '../compounds/queries';
import { ReminderButton } from './reminder-button';

const FILTERS = ['unpaid', 'overdue', 'paid', 'all'] as const;

export function StaffBillListScreen(): ReactElement {
  const { t } = useTranslation();
  const { buildingId } = useLocalSearchParams<{ buildingId?: string }>();
  const buildings = useCompound(useCompoundPath().compoundId).data?.buildings ?? [];
  const [filter, setFilter] = useTabParameter(FILTERS);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const actions = (
    <Row gap={6}>
      {filter === 'overdue' && search === '' && <ReminderButton scope={{ buildingId }} />}
      <BuildingFilter
        buildings={buildings}
        buildingId={buildingId}
        onChange={(value) => router.setParams({ buildingId: value })}
      />
    </Row>
  );

  return (
    <Screen title={t('bills.title')} actions={actions}>
      <FixedContent>
        <SearchBar label={t('bills.search.label')} value={searchText} onChange={setSearchText} />
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`bills.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </FixedContent>
      <QueryList
        key={filter}
        query={useCompoundBills({ filter, buildingId, search })}
        renderItem={(bill) => (
          <AddressedBillRow bill={bill} onPress={() => router.push(`/staff-bills/${bill.id}`)} />
        )}
        emptyState={
          <StateView
            icon="text-search"
            title={t('bills.search.emptyTitle')}
            message={t('bills.search.emptyMessage')}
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
