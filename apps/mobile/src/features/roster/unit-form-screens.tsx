import {
  formatBuildingName,
  formatUnitAddress,
  formatUnitName,
} from '@homeward/contracts/compounds';
import { type RosterBuilding, unitUpdateSchema } from '@homeward/contracts/roster';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { FigureCard } from '../../ui/figure-card';
import { RefusalScreen } from '../../ui/query-content';
import { BuildingGate } from './building-gate';
import { BuildingHero } from './building-hero';
import { useAddUnit, useDeleteUnit, useRenameUnit } from './building-queries';
import { DeleteButton } from './delete-button';
import { NameForm } from './name-form';

function NewUnitForm({ building }: { building: RosterBuilding }): ReactElement {
  const { t } = useTranslation();

  return (
    <NameForm
      title={t('roster.units.add')}
      label={t('roster.units.name')}
      schema={unitUpdateSchema}
      initialName=""
      mutation={useAddUnit(building.id)}
      hero={<BuildingHero building={building} />}
    />
  );
}

export function NewUnitScreen(): ReactElement {
  return <BuildingGate>{(building) => <NewUnitForm building={building} />}</BuildingGate>;
}

function UnitEditor({ building }: { building: RosterBuilding }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { unitId } = useLocalSearchParams<{ unitId: string }>();
  const renameUnit = useRenameUnit(unitId);
  const deleteUnit = useDeleteUnit(unitId);
  const unit = building.units.find(({ id }) => id === unitId);
  if (!unit) return <RefusalScreen code="notFound" />;
  const homes = t('roster.homeCount', { count: unit.residenceCount });

  return (
    <NameForm
      title={t('roster.units.edit')}
      label={t('roster.units.name')}
      schema={unitUpdateSchema}
      initialName={unit.name}
      mutation={renameUnit}
      hero={
        <FigureCard
          label={formatBuildingName(building.name, language)}
          figure={formatUnitName(unit.name, language)}
          caption={homes}
        />
      }
      deleteButton={
        <DeleteButton
          label={t('roster.units.delete')}
          name={formatUnitAddress({ buildingName: building.name, unitName: unit.name }, language)}
          message={t('roster.units.deleteMessage', { homes })}
          deletion={deleteUnit}
          returnPath={`/buildings/${building.id}`}
        />
      }
    />
  );
}

export function EditUnitScreen(): ReactElement {
  return <BuildingGate>{(building) => <UnitEditor building={building} />}</BuildingGate>;
}
