import { useTranslation } from 'react-i18next';
import { useFaceAlertCount } from '../face-alerts/queries';
import { useFailingTerminalCount } from '../face-terminals/queries';
import type { ConsoleSection, ConsoleTool } from './entries';

export function useHardwareSections(): ConsoleSection[] {
  return [];
}

export function useHardwareTools(): ConsoleTool[] {
  const { t } = useTranslation();
  return [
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
  ];
}
