import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MultipleChoiceField } from '../../ui/form/chip-fields';
import type { Field } from '../../ui/form/use-form';
import { toDoorOptions } from './door-labels';

interface DoorChoiceFieldProps {
  field: Field<string[]>;
  doors: { id: string; name: string }[];
  hint?: string;
}

export function DoorChoiceField({ doors, ...fieldProps }: DoorChoiceFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MultipleChoiceField
      label={t('bindings.terms.doors')}
      options={toDoorOptions(doors)}
      {...fieldProps}
    />
  );
}
