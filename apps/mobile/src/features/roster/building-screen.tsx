import { formatUnitName } from '@homeward/contracts/compounds';
import type { RosterBuilding } from '@homeward/contracts/roster';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ButtonRow, Screen, ScrollContent } from '../../ui/screen';
import { BuildingGate } from './building-gate';
import { BuildingHero } from './building-hero';

function BuildingDetails({ building }: { building: RosterBuilding }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const path = `/buildings/${building.id}`;
  const footer = (
    <ButtonRow>
      <Button
        fill
        tone="neutral"
        label={t('roster.buildings.edit')}
        onPress={() => router.push(`${path}/edit`)}
      />
      <Button fill label={t('roster.units.add')} onPress={() => router.push(`${path}/units/new`)} />
    </ButtonRow>
  );

  return (
    <Screen title={t('roster.buildings.title')} footer={footer}>
      <ScrollContent>
        <BuildingHero building={building} />
        <RowGroup>
          {building.units.map(({ id, name, residenceCount }) => (
            <ListRow
              key={id}
              icon="door"
              title={formatUnitName(name, language)}
              value={t('roster.homeCount', { count: residenceCount })}
              onPress={() => router.push(`${path}/units/${id}`)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

export function BuildingScreen(): ReactElement {
  return <BuildingGate>{(building) => <BuildingDetails building={building} />}</BuildingGate>;
}
