import { useTranslation } from 'react-i18next';
import { useAlarmsToHandle } from '../alarms/queries';
import { StaffAlarmList } from '../alarms/staff-alarm-list';
import { useOpenWelfareChecks } from '../special-care/staff-queries';
import type { ConsoleSection, ConsoleTool } from './entries';

export function useSafetySections(): ConsoleSection[] {
  const { t } = useTranslation();
  return [
    {
      name: 'alarms',
      label: t('alarms.consoleTab'),
      requiredRole: 'guard',
      Content: StaffAlarmList,
      pendingCount: useAlarmsToHandle().length,
    },
  ];
}

export function useSafetyTools(): ConsoleTool[] {
  const { t } = useTranslation();
  return [
    {
      group: 'service',
      label: t('specialCare.title'),
      icon: 'hand-heart-outline',
      path: '/special-care',
      requiredRole: 'customerService',
      badgeCount: useOpenWelfareChecks().length,
    },
  ];
}
