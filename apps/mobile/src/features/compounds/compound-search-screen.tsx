import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { SearchBar, useDebouncedSearch } from '../../ui/search-bar';
import { SettingsButton } from '../../ui/settings-button';
import { StateView } from '../../ui/state-view';
import { Button } from '../../ui/button';
import { useCompoundSearch } from './queries';

function CompoundSearch(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const compoundsQuery = useCompoundSearch(useDebouncedSearch(searchText));

  return (
    <>
      <FixedContent>
        <SearchBar label={t('compounds.search')} value={searchText} onChange={setSearchText} />
      </FixedContent>
      <QueryList
        query={compoundsQuery}
        renderItem={({ id, name, streetAddress }) => (
          <ListRow
            icon="home-city-outline"
            title={name}
            subtitle={streetAddress}
            onPress={() => router.push(`/compounds/${id}/apply`)}
          />
        )}
        emptyState={
          <StateView
            icon="home-search-outline"
            title={t('compounds.empty.title')}
            message={t('compounds.empty.message')}
          >
            <Button
              tone="primary"
              label={t('common.clearSearch')}
              onPress={() => setSearchText('')}
            />
          </StateView>
        }
      />
    </>
  );
}

/** The start screen of a user who has no binding. */
export function FirstCompoundSearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <LargeHeader
          title={t('compounds.title')}
          subtitle={t('compounds.subtitle')}
          actions={<SettingsButton />}
        />
      }
    >
      <CompoundSearch />
    </Screen>
  );
}

export function CompoundSearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('compounds.title')}>
      <CompoundSearch />
    </Screen>
  );
}
