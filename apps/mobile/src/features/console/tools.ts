import { useTranslation } from 'react-i18next';
import { useFaceAlertCount } from '../face-alerts/queries';
import { useFailingTerminalCount } from '../face-terminals/queries';
import { useOpenWelfareChecks } from '../special-care/staff-queries';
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
      group: 'security',
      label: t('calls.history.title'),
      icon: 'phone-log-outline',
      path: '/staff-calls',
      requiredRole: 'guard',
    },
    {
      group: 'administration',
      label: t('gateUnits.title'),
      icon: 'doorbell-video',
      path: '/gate-units',
      requiredRole: 'admin',
    },
    {
      group: 'service',
      label: t('specialCare.title'),
      icon: 'hand-heart-outline',
      path: '/special-care',
      requiredRole: 'customerService',
      badgeCount: useOpenWelfareChecks().length,
    },
    {
      group: 'service',
      label: t('phones.title'),
      icon: 'phone-outline',
      path: '/staff-phones',
      requiredRole: 'customerService',
    },
{
      group: 'security',
      label: t('faceAlerts.title'),
      icon: 'account-alert-outline',
      path: '/face-alerts',
      requiredRole: 'guard',
      badgeCount: useFaceAlertCount(),
    },
    {
      group: 'security',
      label: t('faceTerminals.title'),
      icon: 'face-recognition',
      path: '/face-terminals',
      requiredRole: null,
      badgeCount: useFailingTerminalCount(),
    },
]);
}
