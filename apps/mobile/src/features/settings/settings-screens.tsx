import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../services/services';
import { RowGroup, Section } from '../../ui/card';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { useAccount } from '../accounts/queries';
import { BindingListSection } from '../bindings/binding-list-section';
import { SignOutButton } from '../sessions/sign-out-button';
import { LanguageRow } from './language-row';
import { NotificationRows } from './notification-rows';
import { ProfileCard } from './profile-card';
import { SafetySection } from './safety-section';

function AccountSection({ hasEmail }: { hasEmail: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.accountSection')}>
      <RowGroup>
        <ListRow
          icon="email-outline"
          tone="info"
          title={t('accounts.email.title')}
          value={hasEmail ? t('accounts.email.verified') : t('accounts.email.notSet')}
          onPress={() => router.push('/settings/email')}
        />
        <ListRow
          icon="cellphone-key"
          tone="info"
          title={t('sessions.list.title')}
          onPress={() => router.push('/settings/sessions')}
        />
        <ListRow
          icon="face-recognition"
          tone="info"
          title={t('faces.photo')}
          onPress={() => router.push('/settings/face-photos')}
        />
        <ListRow
          icon="shield-check-outline"
          tone="info"
          title={t('privacy.title')}
          onPress={() => router.push('/privacy-policy')}
        />
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title={t('accountDeletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}

function GeneralSection(): ReactElement {
  const { t } = useTranslation();
  const [isLargeText, setIsLargeText] = usePreference('isLargeText');
  return (
    <Section title={t('settings.generalSection')}>
      <RowGroup>
        <SwitchRow
          icon="format-size"
          tone="warning"
          title={t('settings.largeText')}
          subtitle={t('settings.largeTextHint')}
          field={{ value: isLargeText, onChange: setIsLargeText }}
        />
        <LanguageRow />
      </RowGroup>
    </Section>
  );
}

function SettingsContent(): ReactElement {
  return (
    <QueryContent query={useAccount()}>
      {(account) => (
        <>
          <ProfileCard account={account} />
          <NotificationRows />
          <BindingListSection />
          <SafetySection />
          <GeneralSection />
          <AccountSection hasEmail={account.email !== null} />
          <SignOutButton tone="error" />
        </>
      )}
    </QueryContent>
  );
}

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<LargeHeader title={t('navigation.tabs.me')} />}>
      <SettingsContent />
    </Screen>
  );
}

/** The same content for a user who has no active binding, and therefore no tab bar. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <SettingsContent />
    </Screen>
  );
}
