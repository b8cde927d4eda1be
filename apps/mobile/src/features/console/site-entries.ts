import { useTranslation } from 'react-i18next';
import type { ConsoleSection, ConsoleTool } from './entries';

export function useSiteSections(): ConsoleSection[] {
  return [];
}

export function useSiteTools(): ConsoleTool[] {
  const { t } = useTranslation();
  return [
    {
      group: 'administration',
      label: t('overview.title'),
      icon: 'chart-box-outline',
      path: '/overview',
      requiredRole: 'admin',
    },
    {
      group: 'administration',
      label: t('doorSettings.title'),
      icon: 'door-closed-lock',
      path: '/door-settings',
      requiredRole: 'admin',
    },
    {
      group: 'administration',
      label: t('defaultDoors.title'),
      icon: 'key-chain-variant',
      path: '/default-doors',
      requiredRole: 'admin',
    },
    {
      group: 'administration',
      label: t('mapEditor.title'),
      icon: 'vector-polygon',
      path: '/map-editor',
      requiredRole: 'admin',
    },
    {
      group: 'administration',
      label: t('staff.title'),
      icon: 'badge-account-outline',
      path: '/staff',
      requiredRole: 'admin',
    },
    {
      group: 'administration',
      label: t('auditLog.title'),
      icon: 'clipboard-text-clock-outline',
      path: '/audit-log',
      requiredRole: 'admin',
    },
  ];
}
