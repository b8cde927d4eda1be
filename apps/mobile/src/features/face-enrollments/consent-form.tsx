import { reportAs } from '@homeward/contracts/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, RowGroup } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { Intro } from '../../ui/intro';
import { ListRow } from '../../ui/list-row';
import { ConsentCheckboxes } from '../faces/consent-checkboxes';

const TERMS = [
  { name: 'purpose', icon: 'door-open' },
  { name: 'storage', icon: 'shield-lock-outline' },
  { name: 'withdrawal', icon: 'hand-back-left-outline' },
] as const;

const consentSchema = z.object({
  hasFaceConsent: z.boolean().refine(Boolean, reportAs('faceEntryConsentRequired')),
  isGuardian: z.boolean(),
});

interface ConsentFormProps {
  compoundName: string;
  onConsent: (consent: { isGuardian: boolean }) => void;
}

export function ConsentForm({ compoundName, onConsent }: ConsentFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: consentSchema,
    initialValues: { hasFaceConsent: false, isGuardian: false },
    onSubmit: (consent) => Promise.resolve(onConsent(consent)),
  });

  return (
    <FormScreen
      title={t('faceEnrollments.title')}
      form={form}
      submitLabel={t('faceEnrollments.consent.submit')}
    >
      <Intro
        title={t('faceEnrollments.consent.title')}
        message={t('faceEnrollments.consent.message', { compoundName })}
      />
      <RowGroup>
        {TERMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`faceEnrollments.consent.${name}.title`)}
            subtitle={t(`faceEnrollments.consent.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Card>
        <ConsentCheckboxes form={form} />
      </Card>
    </FormScreen>
  );
}
