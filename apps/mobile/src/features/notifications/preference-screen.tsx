import type { NotificationPreference } from '@homeward/contracts/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { RowGroup, Section } from '../../ui/card';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { useErrorToast } from '../../ui/use-error-toast';
import { useAccount } from '../accounts/queries';
import { CATEGORY_APPEARANCES } from './category-appearances';
import { useNotificationPreferences, useSetEmailEnabled } from './queries';

function PreferenceRow({
  category,
  isEmailEnabled,
  isLocked,
}: NotificationPreference): ReactElement {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const setEnabled = useSetEmailEnabled(category);

  return (
    <SwitchRow
      {...CATEGORY_APPEARANCES[category]}
      title={t(`notifications.categories.${category}`)}
      subtitle={isLocked ? t('notifications.preferences.locked') : undefined}
      isDisabled={isLocked || setEnabled.isPending}
      field={{
        value: setEnabled.isPending ? setEnabled.variables : isEmailEnabled,
        onChange: (isEnabled) => setEnabled.mutate(isEnabled, { onError: showErrorToast }),
      }}
    />
  );
}

export function NotificationPreferenceScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useAccount().data?.email;

  return (
    <Screen title={t('notifications.preferences.title')}>
      <QueryContent query={useNotificationPreferences()} skeleton={<SkeletonRows />}>
        {(preferences) => (
          <>
            <Banner
              tone="info"
              icon="information-outline"
              message={t('notifications.preferences.explanation')}
            />
            <RowGroup>
              <ListRow
                icon="email-outline"
                tone="info"
                title={t('notifications.preferences.destination')}
                subtitle={email ?? t('notifications.preferences.carrierMailbox')}
                onPress={() => router.push('/settings/email')}
              />
            </RowGroup>
            <Section title={t('notifications.preferences.section')}>
              <RowGroup>
                {preferences.map((preference) => (
                  <PreferenceRow key={preference.category} {...preference} />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
