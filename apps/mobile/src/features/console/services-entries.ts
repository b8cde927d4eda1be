import { useTranslation } from 'react-i18next';
import { PublishSection } from '../publishing/publish-section';
import { useUnfinishedTicketCount } from '../tickets/staff-queries';
import { TicketQueue } from '../tickets/ticket-queue';
import type { ConsoleSection, ConsoleTool } from './entries';

export function useServicesSections(): ConsoleSection[] {
  const { t } = useTranslation();
  return [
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
  ];
}

export function useServicesTools(): ConsoleTool[] {
  const { t } = useTranslation();
  return [
    {
      group: 'service',
      label: t('phones.title'),
      icon: 'phone-outline',
      path: '/staff-phones',
      requiredRole: 'customerService',
    },
  ];
}
