export const MONEY_ERROR_STATUS_CODES = {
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
} as const;

export const MONEY_VALIDATION_CODES = [
  'invalidAmount',
  'amountTooLarge',
  'amountAboveDue',
  'invalidStock',
] as const;

export type MoneyTopic = 'bills' | 'shop';

export type MoneyAuditAction =
  | 'billsIssued'
  | 'billsImported'
  | 'billsVoided'
  | 'billRemindersSent'
  | 'counterPaymentRecorded'
  | 'receiptRefunded'
  | 'statementImported'
  | 'creditApplied'
  | 'creditRefunded'
  | 'creditArchived'
  | 'creditRestored'
  | 'financeDataExported'
  | 'vendorSaved'
  | 'productSaved'
  | 'orderDelivered';
