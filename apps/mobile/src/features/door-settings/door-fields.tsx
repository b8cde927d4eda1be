import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { TextField } from '../../ui/form/text-field';
import { ConnectionFields, type DoorFieldsProps } from './connection-fields';
import { ConnectionTester } from './connection-tester';
import { UnitChoiceField } from './unit-choice-field';

const DOOR_KINDS = ['gate', 'door', 'vehicleGate'] as const;

export function DoorFields({ form, door }: DoorFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        field={form.fields.name}
        label={t('doorSettings.name')}
        placeholder={t('doorSettings.namePlaceholder')}
      />
      <SingleChoiceField
        field={form.fields.kind}
        label={t('doorSettings.kind')}
        options={DOOR_KINDS.map((value) => ({ value, label: t(`doorSettings.kinds.${value}`) }))}
      />
      <ConnectionFields form={form} door={door} />
      <ConnectionTester form={form} door={door} />
      <UnitChoiceField
        field={form.fields.unitIds}
        label={t('doorSettings.units')}
        hint={t('doorSettings.unitsHint')}
      />
    </>
  );
}
