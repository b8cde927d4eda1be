import { useTranslation } from 'react-i18next';
import { useIsSetupIncomplete } from '../compound-settings/queries';
import { SetupChecklist } from '../compound-settings/setup-checklist';
import type { ConsoleSection, ConsoleTool } from './entries';

export function useRosterSections(): ConsoleSection[] {
  const { t } = useTranslation();
  return [
    {
      name: 'setup',
      label: t('compoundSettings.setup.section'),
      requiredRole: 'admin',
      Content: SetupChecklist,
      isHidden: !useIsSetupIncomplete(),
    },
  ];
}

export function useRosterTools(): ConsoleTool[] {
  const { t } = useTranslation();
  return [
    {
      group: 'administration',
      label: t('roster.title'),
      icon: 'home-city-outline',
      path: '/roster',
      requiredRole: 'admin',
    },
    {
      group: 'administration',
      label: t('compoundSettings.title'),
      icon: 'cog-outline',
      path: '/compound-settings',
      requiredRole: 'admin',
    },
  ];
}
