import { idCardNumberSchema } from '@homeward/contracts/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../ui/banner';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { CardNumberField } from './card-number-field';
import { useSubmitIdCard } from './queries';

export function IdCardScreen(): ReactElement {
  const { t } = useTranslation();
  const submitIdCard = useSubmitIdCard();
  const form = useForm({
    schema: z.object({ cardNumber: idCardNumberSchema }),
    initialValues: { cardNumber: '' },
    onSubmit: (card) => submitIdCard.mutateAsync(card).then(navigateBack),
  });

  return (
    <FormScreen title={t('cards.idCard.add')} form={form} submitLabel={t('cards.idCard.submit')}>
      <Banner tone="info" icon="shield-lock-outline" message={t('cards.idCard.privacy')} />
      <CardNumberField
        autoFocus
        field={form.fields.cardNumber}
        label={t('cards.idCard.number')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
