import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Tile } from '../../ui/tile-grid';
import { useUnreadNoticeCount } from '../notices/queries';

export function useServicesTiles(): Tile[] {
  const { t } = useTranslation();
  return [
    {
      label: t('tickets.repairs.title'),
      icon: 'wrench-outline',
      tone: 'info',
      onPress: () => router.push('/repairs'),
    },
    {
      label: t('tickets.complaints.title'),
      icon: 'message-text-outline',
      tone: 'info',
      onPress: () => router.push('/complaints'),
    },
    {
      label: t('notices.title'),
      icon: 'bullhorn-outline',
      tone: 'info',
      badgeCount: useUnreadNoticeCount(),
      onPress: () => router.push('/notices'),
    },
    {
      label: t('navigation.tabs.community'),
      icon: 'storefront-outline',
      tone: 'warning',
      onPress: () => router.navigate('/community'),
    },
    {
      label: t('phones.title'),
      icon: 'phone-outline',
      tone: 'warning',
      onPress: () => router.push('/phones'),
    },
  ];
}
