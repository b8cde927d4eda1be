import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="cog-outline"
      label={t('settings.title')}
      onPress={() => router.push('/settings')}
    />
  );
}
