import { formatBuildingName } from '@homeward/contracts/compounds';
import {
  buildingUpdateSchema,
  MAX_INITIAL_UNIT_COUNT,
  newBuildingSchema,
  type RosterBuilding,
} from '@homeward/contracts/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { RowGroup } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { StepperRow } from '../../ui/form/stepper-row';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { useToast } from '../../ui/toast';
import { BuildingGate } from './building-gate';
import { BuildingHero } from './building-hero';
import { useAddBuilding, useDeleteBuilding, useRenameBuilding } from './building-queries';
import { DeleteButton } from './delete-button';
import { NameForm } from './name-form';
import { countResidences } from './residence-counts';

export function NewBuildingScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const addBuilding = useAddBuilding();
  const form = useForm({
    schema: newBuildingSchema,
    initialValues: { name: '', unitCount: 1 },
    async onSubmit(building) {
      await addBuilding.mutateAsync(building);
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('roster.buildings.add')} form={form} submitLabel={t('common.save')}>
      <StateView
        isCompact
        icon="office-building-plus-outline"
        title={t('roster.buildings.introTitle')}
        message={t('roster.buildings.introMessage')}
      />
      <TextField
        field={form.fields.name}
        label={t('roster.buildings.name')}
        hint={t('roster.buildings.nameHint')}
        autoCorrect={false}
      />
      <RowGroup>
        <StepperRow
          field={form.fields.unitCount}
          title={t('roster.buildings.unitCount')}
          subtitle={t('roster.buildings.unitCountHint')}
          min={1}
          max={MAX_INITIAL_UNIT_COUNT}
        />
      </RowGroup>
    </FormScreen>
  );
}

function BuildingEditor({ building }: { building: RosterBuilding }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const homes = t('roster.homeCount', { count: countResidences([building]) });

  return (
    <NameForm
      title={t('roster.buildings.edit')}
      label={t('roster.buildings.name')}
      schema={buildingUpdateSchema}
      initialName={building.name}
      mutation={useRenameBuilding(building.id)}
      hero={<BuildingHero building={building} />}
      deleteButton={
        <DeleteButton
          label={t('roster.buildings.delete')}
          name={formatBuildingName(building.name, language)}
          message={t('roster.buildings.deleteMessage', { homes })}
          deletion={useDeleteBuilding(building.id)}
          returnPath="/buildings"
        />
      }
    />
  );
}

export function EditBuildingScreen(): ReactElement {
  return <BuildingGate>{(building) => <BuildingEditor building={building} />}</BuildingGate>;
}
