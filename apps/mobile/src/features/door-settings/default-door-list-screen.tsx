import { formatUnitName } from '@homeward/contracts/compounds';
import type { UnitDoors } from '@homeward/contracts/door-settings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Badge, BadgeRow } from '../../ui/badge';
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
  const { language, formatList } = useFormat();
  const hasDoors = unit.doors.length > 0;
  return (
    <ListRow
      title={formatUnitName(unit.unitName, language)}
      subtitle={hasDoors ? formatList(unit.doors.map((door) => door.name)) : undefined}
      onPress={() => router.push(`/default-doors/${unit.id}`)}
    >
      {!hasDoors && (
        <BadgeRow>
          <Badge tone="warning" label={t('defaultDoors.noDoors')} />
        </BadgeRow>
      )}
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
      />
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
