import { idCardNumberSchema } from '@homeward/contracts/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { HeroCard } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { IconBox } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { CardNumberField } from './card-number-field';
import { CARD_ICONS } from './card-row';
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
      <HeroCard>
        <Row gap={12}>
          <IconBox name={CARD_ICONS.idCard} tone="accent" />
          <Text role="heading" variant="title" color="onHero">
            {t('cards.idCard.introTitle')}
          </Text>
        </Row>
        <Text variant="caption" color="onHeroVariant">
          {t('cards.idCard.privacy')}
        </Text>
      </HeroCard>
      <CardNumberField
        autoFocus
        field={form.fields.cardNumber}
        label={t('cards.idCard.number')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
