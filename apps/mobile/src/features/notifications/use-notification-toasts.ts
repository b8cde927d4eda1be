import type { Notification } from '@homeward/contracts/notifications';
import { router } from 'expo-router';
import { useServerEvents } from '../../api/use-realtime';
import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/services';
import { isAppActive } from '../../services/use-is-app-active';
import { useToast } from '../../ui/toast';
import { useSelectBindingFor } from '../bindings/binding-selection';

/** Shows and acknowledges notifications. The server emails those that no app acknowledges. */
export function useNotificationToasts(): void {
  const { realtimeClient } = useServices();
  const { language } = useFormat();
  const showToast = useToast();
  const selectBindingFor = useSelectBindingFor();

  function openSubject(notification: Notification): void {
    selectBindingFor(notification);
    router.navigate(notification.path);
  }

  useServerEvents((event) => {
    if (event.type !== 'notification' || !isAppActive()) return;
    const { notification } = event;
    const { title, body } = notification.text[language];
    showToast({
      icon: 'bell-outline',
      title,
      message: body,
      onPress: () => openSubject(notification),
    });
    realtimeClient.sendMessage({ type: 'acknowledge', notificationId: notification.id });
  });
}
