import { useTranslation } from 'react-i18next';
import { useAlarmsToHandle } from '../alarms/queries';
import { StaffAlarmList } from '../alarms/staff-alarm-list';
import { ApplicationList } from '../approvals/application-list';
import { useApplicationCount } from '../approvals/queries';
import { CameraWall } from '../cameras/camera-wall';
import { useCardVerificationCount } from '../cards/queries';
import { useIsSetupIncomplete } from '../compound-settings/queries';
import { SetupChecklist } from '../compound-settings/setup-checklist';
import { useFaceReviewCount } from '../face-enrollments/staff-queries';
import { FinanceSection } from '../finance/finance-section';
import { PersonLists } from '../person-lists/person-lists';
import { PublishSection } from '../publishing/publish-section';
import { useWaitingCreditCount } from '../reconciliation/queries';
import { ResidentList } from '../residents/resident-list';
import { useUnfinishedTicketCount } from '../tickets/staff-queries';
import { TicketQueue } from '../tickets/ticket-queue';
import { type ConsoleSection, useAllowedEntries } from './entries';
import { ToolGrid } from './tool-grid';

export function useConsoleSections(): ConsoleSection[] {
  const { t } = useTranslation();
  return useAllowedEntries<ConsoleSection>([
    {
      name: 'setup',
      label: t('compoundSettings.setup.section'),
      requiredRole: 'admin',
      Content: SetupChecklist,
      isHidden: !useIsSetupIncomplete(),
    },
    {
      name: 'alarms',
      label: t('alarms.consoleTab'),
      requiredRole: 'guard',
      Content: StaffAlarmList,
      pendingCount: useAlarmsToHandle().length,
    },
    {
      name: 'approvals',
      label: t('console.sections.approvals'),
      requiredRole: 'customerService',
      Content: ApplicationList,
      pendingCount: useApplicationCount() + useCardVerificationCount() + useFaceReviewCount(),
    },
    {
      name: 'tickets',
      label: t('tickets.staff.section'),
      requiredRole: 'customerService',
      Content: TicketQueue,
      pendingCount: useUnfinishedTicketCount(),
    },
    {
      name: 'publish',
      label: t('publishing.publish'),
      requiredRole: 'customerService',
      Content: PublishSection,
    },
    {
      name: 'finance',
      label: t('finance.title'),
      requiredRole: 'finance',
      Content: FinanceSection,
      pendingCount: useWaitingCreditCount(),
    },
    {
      name: 'residents',
      label: t('console.sections.residents'),
      requiredRole: 'customerService',
      Content: ResidentList,
    },
    { name: 'people', label: t('personLists.title'), requiredRole: 'guard', Content: PersonLists },
    { name: 'cameras', label: t('cameras.title'), requiredRole: 'guard', Content: CameraWall },
    { name: 'tools', label: t('console.sections.tools'), requiredRole: null, Content: ToolGrid },
  ]);
}
