import { formatUnitAddress } from '@homeward/contracts/compounds';
import { formatFloorArea, type Residence, type RosterBuilding } from '@homeward/contracts/roster';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryGate } from '../../ui/query-content';
import { QueryList } from '../../ui/query-list';
import { ButtonRow, FixedContent, Screen, ScrollContent } from '../../ui/screen';
import { SearchBar, useDebouncedSearch } from '../../ui/search-bar';
import { StateView } from '../../ui/state-view';
import { BuildingFilter } from '../compounds/building-filter';
import { useBuildings } from './building-queries';
import { countResidences } from './residence-counts';
import { useResidences } from './residence-queries';

function ResidenceRow({ residence }: { residence: Residence }): ReactElement {
  const { t } = useTranslation();
  const { id, address, owners, floorAreaHundredths, memberCount } = residence;
  const ownerNames = [...new Set(owners.map(({ name }) => name))].join(' / ');
  const floorArea =
    floorAreaHundredths !== null &&
    t('roster.squareMeters', { area: formatFloorArea(floorAreaHundredths) });

  return (
    <ListRow
      icon={memberCount > 0 ? 'home-account' : 'home-outline'}
      tone={memberCount > 0 ? 'primary' : 'neutral'}
      title={address.roomNumber}
      subtitle={joinDetails([ownerNames || t('roster.owners.none'), floorArea])}
      trailing={
        memberCount > 0 && (
          <Badge tone="primary" label={t('roster.memberCount', { count: memberCount })} />
        )
      }
      onPress={() => router.push(`/roster/${id}`)}
    />
  );
}

function BuildingsLink({ buildings }: { buildings: RosterBuilding[] }): ReactElement {
  const { t } = useTranslation();
  const totals = [
    t('roster.buildings.count', { count: buildings.length }),
    t('roster.homeCount', { count: countResidences(buildings) }),
  ];
  return (
    <RowGroup>
      <ListRow
        icon="office-building-outline"
        tone="info"
        title={t('roster.buildings.title')}
        subtitle={joinDetails(totals)}
        onPress={() => router.push('/buildings')}
      />
    </RowGroup>
  );
}

function ResidenceListScreen({ buildings }: { buildings: RosterBuilding[] }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [selectedBuildingId, setSelectedBuildingId] = useState<string>();
  const buildingId = buildings.find(({ id }) => id === selectedBuildingId)?.id;
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);

  function clearFilters(): void {
    setSearchText('');
    setSelectedBuildingId(undefined);
  }

  const buildingFilter = (
    <BuildingFilter
      buildings={buildings}
      buildingId={buildingId}
      onChange={setSelectedBuildingId}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        fill
        tone="neutral"
        label={t('roster.import.title')}
        onPress={() => router.push('/roster/import')}
      />
      <Button fill label={t('roster.residence.add')} onPress={() => router.push('/roster/new')} />
    </ButtonRow>
  );
  const noMatchState = (
    <StateView
      icon="home-search-outline"
      title={t('roster.noMatch.title')}
      message={t('roster.noMatch.message')}
    >
      <Button tone="primary" label={t('roster.noMatch.action')} onPress={clearFilters} />
    </StateView>
  );
  const noResidencesState = (
    <StateView
      icon="home-city-outline"
      title={t('roster.empty.title')}
      message={t('roster.empty.message')}
    />
  );

  return (
    <Screen title={t('roster.title')} actions={buildingFilter} footer={searchText === '' && footer}>
      <FixedContent>
        <SearchBar label={t('roster.search')} value={searchText} onChange={setSearchText} />
      </FixedContent>
      <QueryList
        key={buildingId}
        query={useResidences({ buildingId, search })}
        header={search === '' && <BuildingsLink buildings={buildings} />}
        getSectionTitle={({ address }) => formatUnitAddress(address, language)}
        renderItem={(residence) => <ResidenceRow residence={residence} />}
        emptyState={search || buildingId ? noMatchState : noResidencesState}
      />
    </Screen>
  );
}

function EmptyRosterScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('roster.title')}>
      <ScrollContent>
        <StateView
          icon="home-city-outline"
          title={t('roster.empty.title')}
          message={t('roster.empty.message')}
        >
          <Button
            icon="file-table-outline"
            label={t('roster.import.title')}
            onPress={() => router.push('/roster/import')}
          />
          <Button
            tone="plain"
            label={t('roster.empty.addBuilding')}
            onPress={() => router.push('/buildings/new')}
          />
        </StateView>
      </ScrollContent>
    </Screen>
  );
}

export function RosterScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('roster.title')} query={useBuildings()}>
      {(buildings) =>
        buildings.length > 0 ? <ResidenceListScreen buildings={buildings} /> : <EmptyRosterScreen />
      }
    </QueryGate>
  );
}
