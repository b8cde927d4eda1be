export const SAFETY_ERROR_STATUS_CODES = {
  alarmAlreadyAccepted: 409,
  alarmClosed: 409,
  careConsentRequired: 409,
  welfareCheckClosed: 409,
} as const;

export const SAFETY_VALIDATION_CODES = [] as const;

export type SafetyTopic = 'alarms' | 'emergencyContacts' | 'specialCare';

export type SafetyAuditAction = 'careFlagSaved' | 'careFlagRemoved';
