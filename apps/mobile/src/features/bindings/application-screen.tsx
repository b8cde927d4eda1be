import {
  type CompoundDetail,
  formatBuildingName,
  formatUnitName,
} from '@homeward/contracts/compounds';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { RowGroup } from '../../ui/card';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { ListRow } from '../../ui/list-row';
import { QueryGate } from '../../ui/query-content';
import { useCompound } from '../compounds/queries';
import { FaceVerificationFields } from '../faces/face-verification-fields';
import { useApplicationForm } from './use-application-form';

const ROLES = ['owner', 'tenant'] as const;

function ApplicationForm({ compound }: { compound: CompoundDetail }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const form = useApplicationForm(compound);
  const { buildings } = compound;
  const units = buildings.find(({ id }) => id === form.values.buildingId)?.units;

  function selectBuilding(buildingId: string): void {
    const [firstUnit, secondUnit] = buildings.find(({ id }) => id === buildingId)?.units ?? [];
    form.setValues({ buildingId, unitId: firstUnit && !secondUnit ? firstUnit.id : '' });
  }

  return (
    <FormScreen
      title={t('bindings.application.title')}
      form={form}
      submitLabel={t('bindings.application.submit')}
    >
      <RowGroup>
        <ListRow icon="home-city-outline" title={compound.name} subtitle={compound.streetAddress} />
      </RowGroup>
      <SingleChoiceField
        field={{ ...form.fields.buildingId, onChange: selectBuilding }}
        label={t('bindings.application.building')}
        hint={buildings.length === 0 ? t('bindings.application.noBuildings') : undefined}
        options={buildings.map(({ id, name }) => ({
          value: id,
          label: formatBuildingName(name, language),
        }))}
      />
      {units && (
        <SingleChoiceField
          field={form.fields.unitId}
          label={t('bindings.application.unit')}
          options={units.map(({ id, name }) => ({
            value: id,
            label: formatUnitName(name, language),
          }))}
        />
      )}
      <TextField
        field={form.fields.roomNumber}
        label={t('bindings.application.room')}
        placeholder={t('bindings.application.roomPlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SingleChoiceField
        field={form.fields.role}
        label={t('bindings.application.role')}
        options={ROLES.map((role) => ({ value: role, label: t(`bindings.roles.${role}`) }))}
      />
      {compound.requiresFace && <FaceVerificationFields form={form} />}
    </FormScreen>
  );
}

export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const { compoundId } = useLocalSearchParams<{ compoundId: string }>();
  return (
    <QueryGate title={t('bindings.application.title')} query={useCompound(compoundId)}>
      {(compound) => <ApplicationForm compound={compound} />}
    </QueryGate>
  );
}
