import type { RosterBuilding } from '@homeward/contracts/roster';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryGate, RefusalScreen } from '../../ui/query-content';
import { useBuildings } from './building-queries';

/** Renders `children` with the building that the route's `buildingId` names. */
export function BuildingGate({
  children,
}: {
  children: (building: RosterBuilding) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return (
    <QueryGate title={t('roster.buildings.title')} query={useBuildings()}>
      {(buildings) => {
        const building = buildings.find(({ id }) => id === buildingId);
        return building ? children(building) : <RefusalScreen code="notFound" />;
      }}
    </QueryGate>
  );
}
