import { type Building, formatBuildingName, formatUnitName } from '@homeward/contracts/compounds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { TextField } from '../../ui/form/text-field';
import type { FormFields } from '../../ui/form/use-form';

interface AddressFieldsProps {
  form: FormFields<Record<'buildingId' | 'unitId' | 'roomNumber', string>> & {
    setValues: (changes: { buildingId: string; unitId: string }) => void;
  };
  buildings: Building[];
}

export function AddressFields({ form, buildings }: AddressFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const units = buildings.find(({ id }) => id === form.fields.buildingId.value)?.units;

  function selectBuilding(buildingId: string): void {
    const [firstUnit, secondUnit] = buildings.find(({ id }) => id === buildingId)?.units ?? [];
    form.setValues({ buildingId, unitId: firstUnit && !secondUnit ? firstUnit.id : '' });
  }

  return (
    <>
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
    </>
  );
}
