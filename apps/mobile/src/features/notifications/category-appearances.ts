import {
  getNotificationCategory,
  type Notification,
  type NotificationCategory,
} from '@homeward/contracts/notifications';
import type { IconName } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_APPEARANCES: Record<NotificationCategory, Appearance> = {
  alarms: { icon: 'alarm-light-outline', tone: 'error' },
  care: { icon: 'heart-outline', tone: 'warning' },
  calls: { icon: 'video-outline', tone: 'primary' },
  access: { icon: 'door-open', tone: 'primary' },
  notices: { icon: 'bullhorn-outline', tone: 'info' },
  tickets: { icon: 'wrench-outline', tone: 'info' },
  bills: { icon: 'receipt-text-outline', tone: 'info' },
  events: { icon: 'calendar-star', tone: 'warning' },
  bindings: { icon: 'home-outline', tone: 'primary' },
};

export function getNotificationAppearance({ type }: Notification): Appearance {
  const category = getNotificationCategory(type);
  return category ? CATEGORY_APPEARANCES[category] : { icon: 'bell-outline', tone: 'primary' };
}
