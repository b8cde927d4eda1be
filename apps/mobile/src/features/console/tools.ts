import { useTranslation } from 'react-i18next';
import { type ConsoleTool, useAllowedEntries } from './entries';

export function useConsoleTools(): ConsoleTool[] {
  const { t } = useTranslation();
  return useAllowedEntries<ConsoleTool>([
    {
      group: 'security',
      label: t('access.title'),
      icon: 'door-open',
      path: '/staff-doors',
      requiredRole: null,
    },
    {
      group: 'security',
      label: t('access.log.title'),
      icon: 'history',
      path: '/open-events',
      requiredRole: 'guard',
    },
    {
      group: 'administration',
      label: t('gateUnits.title'),
      icon: 'doorbell-video',
      path: '/gate-units',
      requiredRole: 'admin',
    },
  ]);
}
