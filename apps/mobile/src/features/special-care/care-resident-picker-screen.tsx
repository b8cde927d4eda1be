import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { ResidentSearch } from '../residents/resident-list';

export function CareResidentPickerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('specialCare.flags.chooseResident')}>
      <ResidentSearch onSelect={({ id }) => router.replace(`/special-care/${id}`)} />
    </Screen>
  );
}
