import type { Binding } from '@homeward/contracts/bindings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { type Tile, TileGrid } from '../../ui/tile-grid';
import { useBillSummary } from '../bills/queries';
import { isApplication } from '../bindings/binding-rules';
import { useUnreadNoticeCount } from '../notices/queries';

function useDoorTiles(): Tile[] {
  const { t } = useTranslation();
  const tone = 'primary';
  return [
    { label: t('access.title'), icon: 'door-open', tone, path: '/doors?tab=tap' },
    { label: t('visitors.title'), icon: 'account-clock-outline', tone, path: '/visitors' },
    { label: t('household.title'), icon: 'account-group-outline', tone, path: '/household' },
    { label: t('access.history.title'), icon: 'history', tone, path: '/open-history' },
  ];
}

export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const tiles: Tile[] = [
    ...useDoorTiles(),
    { label: t('tickets.repairs.title'), icon: 'wrench-outline', tone: 'info', path: '/repairs' },
    {
      label: t('tickets.complaints.title'),
      icon: 'message-text-outline',
      tone: 'info',
      path: '/complaints',
    },
    {
      label: t('bills.title'),
      icon: 'receipt-text-outline',
      tone: 'info',
      path: '/bills',
      badgeCount: useBillSummary().data?.billCount,
    },
    {
      label: t('notices.title'),
      icon: 'bullhorn-outline',
      tone: 'info',
      path: '/notices',
      badgeCount: useUnreadNoticeCount(),
    },
    {
      label: t('navigation.tabs.community'),
      icon: 'storefront-outline',
      tone: 'warning',
      path: '/community',
    },
    { label: t('phones.title'), icon: 'phone-outline', tone: 'warning', path: '/phones' },
    { label: t('maps.title'), icon: 'map-outline', tone: 'warning', path: '/map' },
    { label: t('alarms.title'), icon: 'alarm-light-outline', tone: 'error', path: '/alarm' },
  ];

  return (
    <Card>
      <TileGrid tiles={tiles} />
    </Card>
  );
}

/** The door tiles, disabled, for a binding that is not active. */
export function LockedTiles({ binding }: { binding: Binding }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TileGrid isDisabled tiles={useDoorTiles()} />
      <Row gap={6} justify="center">
        <Icon name="lock-outline" color="onSurfaceVariant" size={16} />
        <Text variant="caption">
          {isApplication(binding) ? t('bindings.locked.pending') : t('bindings.locked.ended')}
        </Text>
      </Row>
    </Card>
  );
}
