import { phoneNumberSchema } from '@homeward/contracts/accounts';
import { reportAs } from '@homeward/contracts/common';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getErrorCode } from '../../api/api-error';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/form/field-frame';
import { PhoneNumberBox } from '../../ui/form/phone-number-box';
import { CheckboxField } from '../../ui/form/toggle-fields';
import { useForm } from '../../ui/form/use-form';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRequestSignInCode } from './queries';

const signInFormSchema = z.object({
  phoneNumber: phoneNumberSchema,
  hasAcceptedPolicy: z.boolean().refine(Boolean, reportAs('privacyConsentRequired')),
});

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const requestCode = useRequestSignInCode();

  const form = useForm({
    schema: signInFormSchema,
    initialValues: { phoneNumber: '', hasAcceptedPolicy: false },
    async onSubmit({ phoneNumber }) {
      await requestCode.mutateAsync({ phoneNumber }).catch((error: unknown) => {
        // The code that was sent less than a minute ago still works.
        if (getErrorCode(error) !== 'resendTooSoon') throw error;
      });
      router.push({ pathname: '/sign-in/code', params: { phoneNumber } });
    },
  });

  const privacyLink = (
    <Touchable role="link" onPress={() => router.push('/privacy-policy')} style={styles.link}>
      <Text variant="captionStrong" color="primary">
        {t('sessions.signIn.privacyLink')}
      </Text>
    </Touchable>
  );

  return (
    <Column gap={12}>
      <PhoneNumberBox
        field={form.fields.phoneNumber}
        autoComplete="tel"
        onSubmitEditing={form.submitForm}
      />
      <FieldError error={form.fields.phoneNumber.error} />
      <ErrorBanner error={form.submitError} />
      <Button
        label={t('sessions.signIn.requestCode')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <CheckboxField
        field={form.fields.hasAcceptedPolicy}
        label={t('sessions.signIn.privacyConsent')}
        link={privacyLink}
      />
    </Column>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 2, justifyContent: 'center' },
}));
