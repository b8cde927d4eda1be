import { formatBuildingName, formatUnitName } from '@homeward/contracts/compounds';
import type { UnitDoors } from '@homeward/contracts/door-settings';
import { type Door, doorIdsSchema } from '@homeward/contracts/doors';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../i18n/use-format';
import { FigureCard } from '../../ui/figure-card';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { QueryGate, RefusalScreen } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { useCompoundDoors } from '../doors/queries';
import { CompoundDoorField } from './compound-door-field';
import { useChangeDefaultDoors, useUnitDoors } from './queries';

function UnitDoorsForm({ unit, doors }: { unit: UnitDoors; doors: Door[] }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const showToast = useToast();
  const changeDefaultDoors = useChangeDefaultDoors();
  const [initialDoorIds] = useState(unit.doors.map((door) => door.id));
  const form = useForm({
    schema: z.object({ doorIds: doorIdsSchema }),
    initialValues: { doorIds: initialDoorIds },
    async onSubmit({ doorIds }) {
      await changeDefaultDoors.mutateAsync({
        unitIds: [unit.id],
        addedDoorIds: doorIds.filter((id) => !initialDoorIds.includes(id)),
        removedDoorIds: initialDoorIds.filter((id) => !doorIds.includes(id)),
      });
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('defaultDoors.title')} form={form} submitLabel={t('common.save')}>
      <FigureCard
        label={formatBuildingName(unit.buildingName, language)}
        figure={formatUnitName(unit.unitName, language)}
        caption={t('defaultDoors.hint')}
      />
      <CompoundDoorField field={form.fields.doorIds} doors={doors} />
    </FormScreen>
  );
}

export function UnitDoorsScreen(): ReactElement {
  const { t } = useTranslation();
  const { unitId } = useLocalSearchParams<{ unitId: string }>();
  const unitsQuery = useUnitDoors();
  const doorsQuery = useCompoundDoors();

  function renderUnit(units: UnitDoors[]): ReactElement {
    const unit = units.find(({ id }) => id === unitId);
    if (!unit) return <RefusalScreen code="notFound" />;
    return (
      <QueryGate title={t('defaultDoors.title')} query={doorsQuery}>
        {(doors) => <UnitDoorsForm unit={unit} doors={doors} />}
      </QueryGate>
    );
  }

  return (
    <QueryGate title={t('defaultDoors.title')} query={unitsQuery}>
      {renderUnit}
    </QueryGate>
  );
}
