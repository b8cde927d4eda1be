import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

export function SuggestionButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      tone="primary"
      label={t('tickets.suggest')}
      onPress={() => router.push('/complaints/new?kind=suggestion')}
    />
  );
}
