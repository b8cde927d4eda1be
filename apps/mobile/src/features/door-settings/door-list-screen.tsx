import type { DoorSettings } from '@homeward/contracts/door-settings';
import { isFaceTerminal } from '@homeward/contracts/doors';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, BadgeRow } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { DOOR_ICONS } from '../doors/door-labels';
import { useDoorSettingsList } from './queries';

function StatusBadge({ door }: { door: DoorSettings }): ReactElement {
  const { t } = useTranslation();
  if (door.hasRejectedCredentials)
    return <Badge tone="error" label={t('doorSettings.wrongPassword')} />;
  if (!door.online) return <Badge tone="error" label={t('doors.offline')} />;
  return <Badge tone="primary" label={t('doors.online')} />;
}

function DoorSettingsRow({ door }: { door: DoorSettings }): ReactElement {
  const { t } = useTranslation();
  const { connection, unitIds } = door;
  return (
    <ListRow
      icon={DOOR_ICONS[door.kind]}
      title={door.name}
      subtitle={[t(`doorSettings.drivers.${connection.driver}`), connection.host].join(' · ')}
      onPress={() => router.push(`/door-settings/${door.id}`)}
    >
      <BadgeRow>
        <StatusBadge door={door} />
        {unitIds.length === 0 ? (
          <Badge tone="warning" label={t('doorSettings.noUnits')} />
        ) : (
          <Badge
            tone="neutral"
            label={t('doorSettings.unitCount', { unitCount: unitIds.length })}
          />
        )}
        {isFaceTerminal(connection) && (
          <Badge tone="info" label={t('doorSettings.deviceKinds.faceTerminal')} />
        )}
      </BadgeRow>
    </ListRow>
  );
}

export function DoorSettingsListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('doorSettings.title')}
      footer={
        <Button
          icon="plus"
          label={t('doorSettings.add')}
          onPress={() => router.push('/door-settings/new')}
        />
      }
    >
      <QueryList
        query={useDoorSettingsList()}
        renderItem={(door) => <DoorSettingsRow door={door} />}
        emptyState={
          <StateView
            icon="door-closed-lock"
            title={t('doorSettings.empty.title')}
            message={t('doorSettings.empty.message')}
          />
        }
      />
    </Screen>
  );
}
