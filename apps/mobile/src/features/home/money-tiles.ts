import { useTranslation } from 'react-i18next';
import type { Tile } from '../../ui/tile-grid';
import { useBillSummary } from '../bills/queries';

export function useMoneyTiles(): Tile[] {
  const { t } = useTranslation();
  return [
    {
      label: t('bills.title'),
      icon: 'receipt-text-outline',
      tone: 'info',
      path: '/bills',
      badgeCount: useBillSummary().data?.billCount,
    },
  ];
}
