import {
  getNotificationCategory,
  type NotificationCategory,
  type NotificationPreference,
} from '@homeward/contracts/notifications';

const STAFF_DUTY_CATEGORIES: NotificationCategory[] = ['alarms', 'care'];

export interface EmailSettings {
  isStaff: boolean;
  mutedCategories: string[];
}

export function getPreference(
  { isStaff, mutedCategories }: EmailSettings,
  category: NotificationCategory,
): NotificationPreference {
  const isLocked = isStaff && STAFF_DUTY_CATEGORIES.includes(category);
  return { category, isLocked, isEmailEnabled: isLocked || !mutedCategories.includes(category) };
}

export function shouldSendEmail(settings: EmailSettings, notificationType: string): boolean {
  const category = getNotificationCategory(notificationType);
  return category === undefined || getPreference(settings, category).isEmailEnabled;
}
