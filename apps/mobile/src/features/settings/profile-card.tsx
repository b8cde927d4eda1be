import { type Account, formatPhoneNumber } from '@homeward/contracts/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { PersonCard } from '../../ui/person-card';

export function ProfileCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  return (
    <PersonCard
      name={account.displayName ?? t('accounts.unnamed')}
      description={formatPhoneNumber(account.phoneNumber)}
      action={
        <IconButton
          icon="pencil-outline"
          color="onHero"
          background="heroContainer"
          label={t('accounts.profile')}
          onPress={() => router.push('/settings/profile')}
        />
      }
    />
  );
}
