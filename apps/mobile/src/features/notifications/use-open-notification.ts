import type { Notification } from '@homeward/contracts/notifications';
import { router } from 'expo-router';
import { useSelectBindingFor } from '../bindings/binding-selection';
import { useMarkNotificationsRead } from './queries';

/**
 * Returns a function that shows a notification's subject through the binding to which it was
 * addressed. `dismissTo` also closes the current screen.
 */
export function useOpenNotification(
  routerMethod: 'navigate' | 'dismissTo' = 'navigate',
): (notification: Notification) => void {
  const selectBindingFor = useSelectBindingFor();
  const markRead = useMarkNotificationsRead();

  return (notification) => {
    markRead.mutate({ path: notification.path });
    selectBindingFor(notification);
    router[routerMethod](notification.path);
  };
}
