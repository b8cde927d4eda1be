import { cardNumberSchema, idCardNumberSchema } from '@homeward/contracts/cards';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../ui/banner';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { CardNumberField } from './card-number-field';
import { CARD_ICONS } from './card-row';
import { useEnrollFob, useSubmitIdCard } from './queries';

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

/** A USB or Bluetooth reader types into the focused field, and its Enter submits the form. */
export function FobEnrollmentScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const enrollFob = useEnrollFob(useLocalSearchParams<{ bindingId: string }>().bindingId);
  const form = useForm({
    schema: z.object({ cardNumber: cardNumberSchema }),
    initialValues: { cardNumber: '' },
    async onSubmit(card) {
      await enrollFob.mutateAsync(card);
      showToast({ title: t('cards.fob.added') });
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('cards.fob.add')} form={form} submitLabel={t('common.add')}>
      <Banner tone="info" icon={CARD_ICONS.fob} message={t('cards.fob.hint')} />
      <CardNumberField
        autoFocus
        field={form.fields.cardNumber}
        label={t('cards.fob.number')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
