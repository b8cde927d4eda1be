import { type Account, formatPhoneNumber, personNameSchema } from '@homeward/contracts/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { type Form, useForm } from '../../ui/form/use-form';
import { PersonCard } from '../../ui/person-card';
import { QueryGate } from '../../ui/query-content';
import { Screen, ScrollContent } from '../../ui/screen';
import { LargeHeader, navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { useToast } from '../../ui/toast';
import { SignOutButton } from '../sessions/sign-out-button';
import { useAccount, useUpdateAccount } from './queries';

const profileFormSchema = z.object({ displayName: personNameSchema });

function NameField({ form }: { form: Form<{ displayName: string }> }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      field={form.fields.displayName}
      label={t('accounts.name')}
      hint={t('accounts.nameHint')}
      autoComplete="name"
      enterKeyHint="done"
      onSubmitEditing={form.submitForm}
    />
  );
}

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();
  const form = useForm({
    schema: profileFormSchema,
    initialValues: { displayName: '' },
    onSubmit: (profile) => updateAccount.mutateAsync(profile),
  });

  return (
    <Screen
      header={<LargeHeader title="" actions={<SignOutButton tone="plain" />} />}
      footer={
        <Button
          label={t('accounts.setup.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScrollContent>
        <StateView
          isCompact
          icon="account-outline"
          title={t('accounts.setup.title')}
          message={t('accounts.setup.message')}
        />
        <NameField form={form} />
        <ErrorBanner error={form.submitError} />
      </ScrollContent>
    </Screen>
  );
}

function ProfileForm({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateAccount = useUpdateAccount();
  const form = useForm({
    schema: profileFormSchema,
    initialValues: { displayName: account.displayName ?? '' },
    async onSubmit(profile) {
      await updateAccount.mutateAsync(profile);
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen title={t('accounts.profile')} form={form} submitLabel={t('common.save')}>
      <PersonCard
        name={form.values.displayName.trim() || t('accounts.unnamed')}
        description={formatPhoneNumber(account.phoneNumber)}
      />
      <NameField form={form} />
    </FormScreen>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('accounts.profile')} query={useAccount()}>
      {(account) => <ProfileForm account={account} />}
    </QueryGate>
  );
}
