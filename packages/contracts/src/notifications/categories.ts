import { z } from 'zod';

export const notificationCategorySchema = z.enum([
  'alarms',
  'care',
  'calls',
  'access',
  'notices',
  'tickets',
  'bills',
  'events',
  'bindings',
]);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

const CATEGORIES_BY_TYPE: Partial<Record<string, NotificationCategory>> = {
  alarmRaised: 'alarms',
  faceAlertRaised: 'alarms',
  careRequested: 'care',
  lateCheckIn: 'care',
  incomingCall: 'calls',
  missedCall: 'calls',
  cardReviewed: 'access',
  facePhotoReviewed: 'access',
  faceTerminalMisconfigured: 'access',
  doorsOffline: 'access',
  passwordEntrySuspended: 'access',
  visitorEntered: 'access',
  noticePublished: 'notices',
  ticketCreated: 'tickets',
  ticketAssigned: 'tickets',
  ticketReplied: 'tickets',
  ticketStatusChanged: 'tickets',
  billIssued: 'bills',
  billReminder: 'bills',
  billVoided: 'bills',
  paymentReceived: 'bills',
  paymentFailed: 'bills',
  paymentRefunded: 'bills',
  orderPaid: 'bills',
  orderDelivered: 'bills',
  eventChanged: 'events',
  eventCancelled: 'events',
  applicationSubmitted: 'bindings',
  facePhotoSubmitted: 'bindings',
  bindingApproved: 'bindings',
  bindingRejected: 'bindings',
  bindingSuspended: 'bindings',
  bindingResumed: 'bindings',
  bindingRemoved: 'bindings',
  memberAdded: 'bindings',
  tenantLinked: 'bindings',
  tenancyEnding: 'bindings',
};

/** A type without a category has no preference, so it is always emailed. */
export function getNotificationCategory(type: string): NotificationCategory | undefined {
  return CATEGORIES_BY_TYPE[type];
}

export const notificationPreferenceSchema = z.object({
  category: notificationCategorySchema,
  isEmailEnabled: z.boolean(),
  /** True where the user's staff duties require the emails. */
  isLocked: z.boolean(),
});
export type NotificationPreference = z.infer<typeof notificationPreferenceSchema>;
