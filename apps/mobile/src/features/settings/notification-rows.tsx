import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useUnreadNotificationCount } from '../notifications/queries';

export function NotificationRows(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <RowGroup>
      <ListRow
        icon="bell-outline"
        title={t('notifications.title')}
        trailing={
          unreadCount > 0 && (
            <Badge tone="solid" label={t('notifications.unreadCount', { unreadCount })} />
          )
        }
        onPress={() => router.push('/notifications')}
      />
      <ListRow
        icon="bell-cog-outline"
        title={t('notifications.preferences.title')}
        onPress={() => router.push('/settings/notifications')}
      />
    </RowGroup>
  );
}
