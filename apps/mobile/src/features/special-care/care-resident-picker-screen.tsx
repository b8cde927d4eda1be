import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { SearchBar, useDebouncedSearch } from '../../ui/search-bar';
import { StateView } from '../../ui/state-view';
import { useDescribeBinding } from '../bindings/binding-labels';
import { useResidents } from '../residents/queries';

export function CareResidentPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const describeBinding = useDescribeBinding();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen title={t('specialCare.flags.chooseResident')}>
      <FixedContent>
        <SearchBar label={t('residents.search')} value={searchText} onChange={setSearchText} />
      </FixedContent>
      <QueryList
        query={useResidents(useDebouncedSearch(searchText))}
        renderItem={(resident) => (
          <ListRow
            icon="account-outline"
            title={resident.displayName ?? t('accounts.unnamed')}
            subtitle={describeBinding(resident)}
            onPress={() => router.replace(`/special-care/${resident.id}`)}
          />
        )}
        emptyState={
          <StateView
            icon="account-search-outline"
            title={t('residents.noMatch.title')}
            message={t('residents.noMatch.message')}
          />
        }
      />
    </Screen>
  );
}
