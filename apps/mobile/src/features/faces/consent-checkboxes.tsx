import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '../../ui/form/toggle-fields';
import type { FormFields } from '../../ui/form/use-form';
import { Column } from '../../ui/layout';

interface ConsentCheckboxesProps {
  form: FormFields<{ hasFaceConsent: boolean; isGuardian: boolean }>;
}

export function ConsentCheckboxes({ form }: ConsentCheckboxesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <CheckboxField field={form.fields.hasFaceConsent} label={t('faces.consent.agreement')} />
      <CheckboxField field={form.fields.isGuardian} label={t('faces.consent.guardian')} />
    </Column>
  );
}
