import type { DoorSettings } from '@homeward/contracts/door-settings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { DOOR_ICONS } from '../doors/door-labels';
import { DoorBadges } from './door-badges';
import { useDoorSettingsList } from './queries';

function DoorSettingsRow({ door }: { door: DoorSettings }): ReactElement {
  const { t } = useTranslation();
  const { connection } = door;
  return (
    <ListRow
      icon={DOOR_ICONS[door.kind]}
      title={door.name}
      subtitle={joinDetails([t(`doorSettings.drivers.${connection.driver}`), connection.host])}
      onPress={() => router.push(`/door-settings/${door.id}`)}
    >
      <DoorBadges door={door} />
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
