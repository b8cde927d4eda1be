import type { ReceivedNotification } from '@homeward/contracts/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime, joinDetails, useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { UnreadDot } from '../../ui/unread-dot';
import { useErrorToast } from '../../ui/use-error-toast';
import { useBindings } from '../bindings/queries';
import { getNotificationAppearance } from './category-appearances';
import { useMarkNotificationsRead, useNotifications, useUnreadNotificationCount } from './queries';
import { useOpenNotification } from './use-open-notification';

function NotificationRow({ notification }: { notification: ReceivedNotification }): ReactElement {
  const { language } = useFormat();
  const openNotification = useOpenNotification();
  const binding = useBindings().data?.find(
    ({ compound }) => compound.id === notification.compoundId,
  );
  const { title, body } = notification.text[language];
  const details = [formatClockTime(notification.createdAt), binding?.compound.name];

  return (
    <ListRow
      {...getNotificationAppearance(notification)}
      title={title}
      trailing={notification.isUnread && <UnreadDot />}
      onPress={() => openNotification(notification)}
    >
      <Text variant="caption" color="onSurface" numberOfLines={2}>
        {body.replace(/\s+/g, ' ')}
      </Text>
      <Text variant="caption">{joinDetails(details)}</Text>
    </ListRow>
  );
}

function ReadAllButton(): ReactElement {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const markRead = useMarkNotificationsRead();

  return (
    <Button
      isCompact
      tone="plain"
      label={t('notifications.readAll')}
      isLoading={markRead.isPending}
      onPress={() => markRead.mutate({}, { onError: showErrorToast })}
    />
  );
}

export function NotificationListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const unreadCount = useUnreadNotificationCount();

  return (
    <Screen title={t('notifications.title')} actions={unreadCount > 0 && <ReadAllButton />}>
      <QueryList
        query={useNotifications()}
        getSectionTitle={(notification) => formatDay(notification.createdAt)}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <StateView
            icon="bell-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          >
            <Button
              tone="primary"
              label={t('notifications.preferences.title')}
              onPress={() => router.push('/settings/notifications')}
            />
          </StateView>
        }
      />
    </Screen>
  );
}
