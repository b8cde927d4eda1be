import { z } from 'zod';

/** Every error that the API returns, with its HTTP status. The app translates the code. */
export const ERROR_STATUS_CODES = {
  invalidRequest: 400,
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  payloadTooLarge: 413,
  tooManyRequests: 429,
  internalError: 500,

  verificationCodeInvalid: 400,
  resendTooSoon: 429,
  dailyCodeLimitReached: 429,
  emailUnavailable: 503,

  photoInvalid: 400,
  photoTooLarge: 413,

  faceVerificationRequired: 400,
  endDateRequired: 400,
  bindingAlreadyExists: 409,
  bindingStatusChanged: 409,
  tooManyApplications: 409,
  permissionsSetByOwner: 409,

  addressOutsideDeviceSubnets: 400,

  requestIdReused: 409,
  unknownCredential: 403,
  bindingNotApproved: 403,
  bindingSuspended: 403,
  bindingExpired: 403,
  doorNotGranted: 403,
  doorOffline: 403,
  personBlocked: 403,

  passPeriodInvalid: 400,
  tooManyPasses: 409,
  tooManyMembers: 409,
  suspendedByStaff: 409,
  cardAlreadyEnrolled: 409,
  cardBlocked: 409,
  pairingCodeInvalid: 400,

  callEnded: 403,
  cameraGatewayNotConfigured: 503,
  cameraGatewayUnavailable: 503,
  alarmAlreadyAccepted: 409,
  alarmClosed: 409,
  alarmStillOpen: 409,
  careConsentRequired: 409,
  welfareCheckClosed: 409,
  alreadySubmitted: 409,
  ticketStatusChanged: 409,
  eventFull: 409,
  eventEnded: 409,
  capacityBelowAttendeeCount: 409,
  lastAdminAccount: 409,
  faceNotFound: 400,
  multipleFaces: 400,
  faceTooSmall: 400,
  faceTooDark: 400,
  faceTilted: 400,
  faceCheckUnavailable: 503,
  faceAlertAlreadyReviewed: 409,
  bankAccountMissing: 409,
  paymentGatewayUnavailable: 503,
  billClosed: 409,
  billPartlyPaid: 409,
  amountExceedsDue: 409,
  feeOutOfRange: 400,
  residenceUnknown: 400,
  nothingToIssue: 409,
  alreadyRefunded: 409,
  creditChanged: 409,
  spreadsheetTooLarge: 413,
  exportTooLarge: 400,
  productUnavailable: 409,
  outOfStock: 409,
  priceChanged: 409,
  orderStatusChanged: 409,
  addressAlreadyExists: 409,
  addressInUse: 409,
  devicePasswordRequired: 400,
  doorNameTaken: 409,
  terminalAlreadyUsed: 409,
  facesLeftOnTerminal: 409,
  alreadyStaff: 409,
  lastAdmin: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUS_CODES, code);
}

/** `code` is a plain string, because an installed app can be older than the server. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
