import { getNotificationCategory } from '@homeward/contracts/notifications';
import { invalidateTopics } from '../../api/query-client';
import { useServerEvents } from '../../api/use-realtime';
import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/services';
import { isAppActive } from '../../services/use-is-app-active';
import { useToast } from '../../ui/toast';
import { CATEGORY_APPEARANCES } from './category-appearances';
import { useOpenNotification } from './use-open-notification';

/** Shows and acknowledges notifications. The server emails those that no app acknowledges. */
export function useNotificationToasts(): void {
  const { realtimeClient, queryClient } = useServices();
  const { language } = useFormat();
  const showToast = useToast();
  const openNotification = useOpenNotification();

  useServerEvents((event) => {
    if (event.type !== 'notification' || !isAppActive()) return;

    const { notification } = event;
    realtimeClient.sendMessage({ type: 'acknowledge', notificationId: notification.id });
    // The call has its own screen.
    if (notification.type === 'incomingCall') return;

    const { title, body } = notification.text[language];
    showToast({
      ...CATEGORY_APPEARANCES[getNotificationCategory(notification.type) ?? 'other'],
      title,
      message: body,
      onPress: () => openNotification(notification),
    });
    void invalidateTopics(queryClient, ['notifications', ...(notification.topics ?? [])]);
  });
}
