import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Tile } from '../../ui/tile-grid';

export function useSafetyTiles(): Tile[] {
  const { t } = useTranslation();
  return [
    {
      label: t('specialCare.title'),
      icon: 'hand-heart-outline',
      tone: 'warning',
      onPress: () => router.push('/care'),
    },
    {
      label: t('maps.title'),
      icon: 'map-outline',
      tone: 'warning',
      onPress: () => router.push('/map'),
    },
    {
      label: t('alarms.title'),
      icon: 'alarm-light-outline',
      tone: 'error',
      onPress: () => router.push('/alarm'),
    },
  ];
}
