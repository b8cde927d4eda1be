import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { FixedContent } from '../../ui/screen';
import { useOpenWelfareChecks } from './staff-queries';

export function WelfareCheckBanner(): ReactElement | null {
  const { t } = useTranslation();
  const checkCount = useOpenWelfareChecks().length;
  if (checkCount === 0) return null;
  return (
    <FixedContent>
      <Banner
        tone="warning"
        icon="hand-heart-outline"
        message={t('specialCare.checks.waiting', { checkCount })}
        action={{
          label: t('specialCare.checks.view'),
          onPress: () => router.push('/special-care'),
        }}
      />
    </FixedContent>
  );
}
