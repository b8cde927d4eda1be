export const HARDWARE_ERROR_STATUS_CODES = {
  faceNotFound: 400,
  multipleFaces: 400,
  faceTooSmall: 400,
  faceTooDark: 400,
  faceTilted: 400,
  faceCheckUnavailable: 503,
  faceAlertAlreadyReviewed: 409,
} as const;

export const HARDWARE_VALIDATION_CODES = ['faceEntryConsentRequired'] as const;

export type HardwareTopic = 'faceEnrollments' | 'faceTerminals' | 'faceAlerts';

export type HardwareAuditAction =
  'facePhotoApproved' | 'facePhotoRejected' | 'faceAlertReviewed' | 'snapshotMatchingChanged';
