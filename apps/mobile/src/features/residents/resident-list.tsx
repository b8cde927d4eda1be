import type { Resident } from '@homeward/contracts/residents';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { FixedContent } from '../../ui/screen';
import { SearchBar, useDebouncedSearch } from '../../ui/search-bar';
import { StateView } from '../../ui/state-view';
import { BindingStatusBadge, ROLE_TONES, useDescribeBinding } from '../bindings/binding-labels';
import { useHasStaffRole } from '../bindings/binding-selection';
import { useResidents } from './queries';

function ResidentRow({
  resident,
  onPress,
}: {
  resident: Resident;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const describeBinding = useDescribeBinding();
  const name = resident.displayName ?? t('accounts.unnamed');

  return (
    <ListRow
      leading={<Avatar name={name} tone={ROLE_TONES[resident.role]} />}
      title={name}
      subtitle={describeBinding(resident)}
      trailing={resident.status !== 'active' && <BindingStatusBadge status={resident.status} />}
      onPress={onPress}
    />
  );
}

export function ResidentSearch({
  onSelect,
}: {
  onSelect: (resident: Resident) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const canApprove = useHasStaffRole('customerService');

  const noMatchState = (
    <StateView
      icon="account-search-outline"
      title={t('residents.noMatch.title')}
      message={t('residents.noMatch.message')}
    >
      <Button tone="primary" label={t('common.clearSearch')} onPress={() => setSearchText('')} />
    </StateView>
  );
  const noResidentsState = (
    <StateView
      icon="account-group-outline"
      title={t('residents.empty.title')}
      message={t('residents.empty.message')}
    >
      {canApprove && (
        <Button
          label={t('residents.empty.action')}
          onPress={() => router.dismissTo('/console?section=approvals')}
        />
      )}
    </StateView>
  );

  return (
    <>
      <FixedContent>
        <SearchBar label={t('residents.search')} value={searchText} onChange={setSearchText} />
      </FixedContent>
      <QueryList
        query={useResidents(search)}
        renderItem={(resident) => (
          <ResidentRow resident={resident} onPress={() => onSelect(resident)} />
        )}
        emptyState={search ? noMatchState : noResidentsState}
      />
    </>
  );
}

export function ResidentList(): ReactElement {
  return <ResidentSearch onSelect={({ id }) => router.push(`/residents/${id}`)} />;
}
