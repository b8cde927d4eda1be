import type { Binding } from '@homeward/contracts/bindings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { type Tile, TileGrid } from '../../ui/tile-grid';
import { useBinding, useCallProperty } from '../bindings/binding-selection';
import { isApplication } from '../bindings/binding-summary';

function useDoorTiles(): Tile[] {
  const { t } = useTranslation();
  return [
    {
      label: t('access.title'),
      icon: 'door-open',
      tone: 'primary',
      onPress: () => router.navigate('/doors'),
    },
    {
      label: t('visitors.title'),
      icon: 'account-clock-outline',
      tone: 'primary',
      onPress: () => router.push('/visitors'),
    },
    {
      label: t('household.title'),
      icon: 'account-group-outline',
      tone: 'primary',
      onPress: () => router.push('/household'),
    },
    {
      label: t('access.history.title'),
      icon: 'history',
      tone: 'primary',
      onPress: () => router.push('/open-history'),
    },
  ];
}

export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const binding = useBinding();
  const tiles: Tile[] = [
    ...useDoorTiles(),
    {
      label: t('bindings.list'),
      icon: 'home-outline',
      tone: 'info',
      onPress: () => router.push(`/bindings/${binding.id}`),
    },
    {
      label: t('common.callProperty'),
      icon: 'phone-outline',
      tone: 'warning',
      onPress: useCallProperty(),
    },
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
