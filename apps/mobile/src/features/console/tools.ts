import { useTranslation } from 'react-i18next';
import { useFaceAlertCount } from '../face-alerts/queries';
import { useFailingTerminalCount } from '../face-terminals/queries';
import { useUndeliveredOrderCount } from '../shop/staff-queries';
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
      group: 'service',
      label: t('shop.staff.title'),
      icon: 'storefront-outline',
      path: '/staff-shop',
      requiredRole: 'customerService',
    },
    {
      group: 'service',
      label: t('shop.staff.orders'),
      icon: 'truck-delivery-outline',
      path: '/staff-orders',
      requiredRole: 'customerService',
      badgeCount: useUndeliveredOrderCount(),
    },
    {
      group: 'finance',
      label: t('finance.import.title'),
      icon: 'file-table-outline',
      path: '/staff-bills/import',
      requiredRole: 'finance',
    },
    {
      group: 'finance',
      label: t('finance.export.title'),
      icon: 'file-export-outline',
      path: '/finance-export',
      requiredRole: 'finance',
    },
    {
      group: 'administration',
      label: t('overview.title'),
      icon: 'chart-box-outline',
      path: '/overview',
      requiredRole: 'admin',
    },
    {
      group: 'administration',
      label: t('roster.title'),
      icon: 'home-city-outline',
      path: '/roster',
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
      label: t('compoundSettings.title'),
      icon: 'cog-outline',
      path: '/compound-settings',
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
      label: t('gateUnits.title'),
      icon: 'doorbell-video',
      path: '/gate-units',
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
      label: t('auditLog.title'),
      icon: 'clipboard-text-clock-outline',
      path: '/audit-log',
      requiredRole: 'admin',
    },
  ]);
}
