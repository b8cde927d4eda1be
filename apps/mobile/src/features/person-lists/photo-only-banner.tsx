import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';

export function PhotoOnlyBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      icon="bell-outline"
      title={t('personLists.photoOnly.title')}
      message={t('personLists.photoOnly.message')}
    />
  );
}
