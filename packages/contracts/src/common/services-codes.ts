export const SERVICES_ERROR_STATUS_CODES = {
  alreadySubmitted: 409,
  ticketStatusChanged: 409,
  eventFull: 409,
  eventEnded: 409,
  capacityBelowAttendeeCount: 409,
  lastAdminAccount: 409,
} as const;

export const SERVICES_VALIDATION_CODES = [
  'tooManyPhotos',
  'timeInPast',
  'endNotAfterStart',
  'invalidCapacity',
  'invalidDialableNumber',
] as const;

export type ServicesTopic =
  'tickets' | 'notices' | 'phones' | 'posts' | 'notifications' | 'notificationPreferences';

export type ServicesAuditAction = never;
