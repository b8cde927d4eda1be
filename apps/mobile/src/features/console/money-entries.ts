import { useTranslation } from 'react-i18next';
import { FinanceSection } from '../finance/finance-section';
import { useWaitingCreditCount } from '../reconciliation/queries';
import { useUndeliveredOrderCount } from '../shop/staff-queries';
import type { ConsoleSection, ConsoleTool } from './entries';

export function useMoneySections(): ConsoleSection[] {
  const { t } = useTranslation();
  return [
    {
      name: 'finance',
      label: t('finance.title'),
      requiredRole: 'finance',
      Content: FinanceSection,
      pendingCount: useWaitingCreditCount(),
    },
  ];
}

export function useMoneyTools(): ConsoleTool[] {
  const { t } = useTranslation();
  return [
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
      group: 'finance',
      label: t('shop.staff.title'),
      icon: 'storefront-outline',
      path: '/staff-shop',
      requiredRole: 'customerService',
    },
    {
      group: 'finance',
      label: t('shop.staff.orders'),
      icon: 'truck-delivery-outline',
      path: '/staff-orders',
      requiredRole: 'customerService',
      badgeCount: useUndeliveredOrderCount(),
    },
  ];
}
