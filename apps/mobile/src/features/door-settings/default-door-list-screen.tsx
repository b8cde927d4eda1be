import { formatUnitName } from '@homeward/contracts/compounds';
import type { UnitDoors } from '@homeward/contracts/door-settings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { BadgeList } from '../../ui/badge-list';
import { Button } from '../../ui/button';
import { RowGroup, Section } from '../../ui/card';
import { Hint } from '../../ui/form/field-frame';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { useUnitDoors } from './queries';
import { groupByBuilding } from './unit-groups';

function UnitRow({ unit }: { unit: UnitDoors }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <ListRow
      title={formatUnitName(unit.unitName, language)}
      onPress={() => router.push(`/default-doors/${unit.id}`)}
    >
      <BadgeList
        names={unit.doors.map((door) => door.name)}
        emptyLabel={t('defaultDoors.noDoors')}
      />
    </ListRow>
  );
}

function BuildingSections({ units }: { units: UnitDoors[] }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  if (units.length === 0) {
    return (
      <StateView
        icon="office-building-outline"
        title={t('defaultDoors.noUnits.title')}
        message={t('defaultDoors.noUnits.message')}
      >
        <Button
          icon="file-table-outline"
          label={t('roster.import.title')}
          onPress={() => router.push('/roster/import')}
        />
      </StateView>
    );
  }
  return (
    <>
      <Hint text={t('defaultDoors.intro')} />
      {groupByBuilding(units, language).map((building) => (
        <Section key={building.label} title={building.label}>
          <RowGroup>
            {building.units.map((unit) => (
              <UnitRow key={unit.id} unit={unit} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

export function DefaultDoorListScreen(): ReactElement {
  const { t } = useTranslation();
  const unitsQuery = useUnitDoors();
  const hasUnits = Boolean(unitsQuery.data?.length);
  return (
    <Screen
      title={t('defaultDoors.title')}
      footer={
        hasUnits && (
          <Button
            icon="playlist-check"
            label={t('defaultDoors.changeMany')}
            onPress={() => router.push('/default-doors/bulk')}
          />
        )
      }
    >
      <QueryContent query={unitsQuery} skeleton={<SkeletonRows />}>
        {(units) => <BuildingSections units={units} />}
      </QueryContent>
    </Screen>
  );
}
