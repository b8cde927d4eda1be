import { cardNumberSchema } from '@homeward/contracts/cards';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { CardNumberField } from '../cards/card-number-field';
import { useEnrollFob } from '../cards/queries';
import { ResidentCard } from './resident-card';

/** A USB or Bluetooth reader types into the focused field, and its Enter submits the form. */
export function FobEnrollmentScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { bindingId } = useLocalSearchParams<{ bindingId: string }>();
  const enrollFob = useEnrollFob(bindingId);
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
      <ResidentCard bindingId={bindingId} />
      <CardNumberField
        autoFocus
        field={form.fields.cardNumber}
        label={t('cards.fob.number')}
        hint={t('cards.fob.hint')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
