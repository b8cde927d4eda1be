import { formatBuildingName } from '@homeward/contracts/compounds';
import type { RosterBuilding } from '@homeward/contracts/roster';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { useVisibleData } from '../../ui/query-states';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { useBuildings } from './building-queries';
import { countResidences } from './residence-counts';

function BuildingList({ buildings }: { buildings: RosterBuilding[] }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  if (buildings.length === 0) {
    return (
      <StateView
        icon="office-building-outline"
        title={t('roster.buildings.emptyTitle')}
        message={t('roster.empty.message')}
      />
    );
  }
  return (
    <RowGroup>
      {buildings.map((building) => (
        <ListRow
          key={building.id}
          icon="office-building-outline"
          title={formatBuildingName(building.name, language)}
          subtitle={t('roster.units.count', { count: building.units.length })}
          value={t('roster.homeCount', { count: countResidences([building]) })}
          onPress={() => router.push(`/buildings/${building.id}`)}
        />
      ))}
    </RowGroup>
  );
}

export function BuildingListScreen(): ReactElement {
  const { t } = useTranslation();
  const buildingsQuery = useBuildings();
  const addButton = (
    <Button
      icon="plus"
      label={t('roster.buildings.add')}
      onPress={() => router.push('/buildings/new')}
    />
  );

  return (
    <Screen
      title={t('roster.buildings.title')}
      footer={useVisibleData(buildingsQuery) && addButton}
    >
      <QueryContent query={buildingsQuery} skeleton={<SkeletonRows />}>
        {(buildings) => <BuildingList buildings={buildings} />}
      </QueryContent>
    </Screen>
  );
}
