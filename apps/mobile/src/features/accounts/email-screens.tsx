import { emailCodeRequestSchema } from '@homeward/contracts/accounts';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Intro } from '../../ui/intro';
import { Row } from '../../ui/layout';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { CodeEntry } from '../verification-codes/code-entry';
import { useAccount, useConfirmEmail, useRemoveEmail, useRequestEmailCode } from './queries';

function VerifiedEmailCard({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const removeButton = (
    <ConfirmedButton
      isCompact
      label={t('accounts.email.remove')}
      onConfirm={useRemoveEmail().mutateAsync}
      confirmation={{
        icon: 'email-remove-outline',
        title: t('accounts.email.removeTitle'),
        message: t('accounts.email.removeMessage'),
        confirmLabel: t('accounts.email.remove'),
      }}
    />
  );

  return (
    <Card>
      <Text variant="title">{email}</Text>
      <Row justify="space-between">
        <Badge tone="primary" icon="check" label={t('accounts.email.verified')} />
        {removeButton}
      </Row>
    </Card>
  );
}

export function EmailScreen(): ReactElement {
  const { t } = useTranslation();
  const currentEmail = useAccount().data?.email;
  const requestCode = useRequestEmailCode();
  const form = useForm({
    schema: emailCodeRequestSchema,
    initialValues: { email: '' },
    async onSubmit(request) {
      await requestCode.mutateAsync(request);
      router.push({ pathname: '/settings/email-code', params: request });
    },
  });

  return (
    <FormScreen
      title={t('accounts.email.title')}
      form={form}
      submitLabel={t('accounts.email.requestCode')}
    >
      <Banner tone="info" icon="email-outline" message={t('accounts.email.purpose')} />
      {currentEmail ? <VerifiedEmailCard email={currentEmail} /> : null}
      <TextField
        field={form.fields.email}
        label={currentEmail ? t('accounts.email.newAddress') : t('accounts.email.address')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}

export function EmailCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestCode = useRequestEmailCode();
  const confirmEmail = useConfirmEmail();
  const { data: request } = emailCodeRequestSchema.safeParse(useLocalSearchParams());
  if (!request) return <Redirect href="/settings/email" />;
  const { email } = request;

  async function submitCode(verificationCode: string): Promise<void> {
    await confirmEmail.mutateAsync({ email, verificationCode });
    showToast({ title: t('accounts.email.confirmed') });
    // Closes this screen and the address form below it.
    router.dismiss(2);
  }

  return (
    <Screen title="">
      <ScrollContent>
        <Intro
          title={t('accounts.email.codeTitle')}
          message={t('accounts.email.codeMessage', { email })}
        />
        <CodeEntry
          submitLabel={t('accounts.email.confirm')}
          submitCode={submitCode}
          resendCode={() => requestCode.mutateAsync({ email })}
        />
      </ScrollContent>
    </Screen>
  );
}
