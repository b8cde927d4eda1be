import type { Notification } from '@homeward/contracts/notifications';
import { usePathname } from 'expo-router';
import { invalidateTopics } from '../../api/query-client';
import { useServerEvents } from '../../api/use-realtime';
import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/services';
import { isAppActive } from '../../services/use-is-app-active';
import { useToast } from '../../ui/toast';
import { getNotificationAppearance } from './category-appearances';
import { useOpenNotification } from './use-open-notification';

/** True when a toast would only repeat, and cover, what the app shows by itself. */
function isAlreadyShown({ type, audience, path }: Notification, pathname: string): boolean {
  if (type === 'incomingCall') return true;
  // Staff have the ringing banner.
  if (audience === 'staff' && (type === 'alarmRaised' || type === 'alarmEscalated')) return true;
  // A subject's screen updates live. Home is only the default for a notification without a subject.
  return path !== '/' && (pathname === path || pathname === `${path}/checkout`);
}

/** Shows and acknowledges notifications. The server emails those that no app acknowledges. */
export function useNotificationToasts(): void {
  const { realtimeClient, queryClient } = useServices();
  const { language } = useFormat();
  const pathname = usePathname();
  const showToast = useToast();
  const openNotification = useOpenNotification();

  useServerEvents((event) => {
    if (event.type !== 'notification' || !isAppActive()) return;

    const { notification } = event;
    realtimeClient.sendMessage({ type: 'acknowledge', notificationId: notification.id });
    void invalidateTopics(queryClient, ['notifications', ...(notification.topics ?? [])]);
    if (isAlreadyShown(notification, pathname)) return;

    const { title, body } = notification.text[language];
    showToast({
      ...getNotificationAppearance(notification),
      title,
      message: body,
      onPress: () => openNotification(notification),
    });
  });
}
