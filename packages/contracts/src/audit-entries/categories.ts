import { z } from 'zod';

export const auditCategorySchema = z.enum([
  'residents',
  'credentials',
  'viewing',
  'devices',
  'money',
  'administration',
]);
export type AuditCategory = z.infer<typeof auditCategorySchema>;

export const AUDIT_CATEGORIES = {
  applicationApproved: 'residents',
  applicationRejected: 'residents',
  residentUpdated: 'residents',
  residentSuspended: 'residents',
  residentResumed: 'residents',
  residentRemoved: 'residents',
  careFlagSaved: 'residents',
  careFlagRemoved: 'residents',
  cardApproved: 'credentials',
  cardRejected: 'credentials',
  cardEnrolled: 'credentials',
  cardRemoved: 'credentials',
  healthCodeUpdated: 'credentials',
  personBlocked: 'credentials',
  personAllowed: 'credentials',
  personEntryUpdated: 'credentials',
  personEntryRemoved: 'credentials',
  facePhotoApproved: 'credentials',
  facePhotoRejected: 'credentials',
  facePhotoViewed: 'viewing',
  cameraViewed: 'viewing',
  faceAlertReviewed: 'viewing',
  doorAdded: 'devices',
  doorUpdated: 'devices',
  doorRemoved: 'devices',
  terminalFacesAbandoned: 'devices',
  defaultDoorsChanged: 'devices',
  gateUnitAdded: 'devices',
  gateUnitRevoked: 'devices',
  cameraAdded: 'devices',
  cameraUpdated: 'devices',
  cameraRemoved: 'devices',
  billsIssued: 'money',
  billsImported: 'money',
  billsVoided: 'money',
  billRemindersSent: 'money',
  counterPaymentRecorded: 'money',
  receiptRefunded: 'money',
  statementImported: 'money',
  creditApplied: 'money',
  creditRefunded: 'money',
  creditArchived: 'money',
  creditRestored: 'money',
  financeDataExported: 'money',
  vendorSaved: 'money',
  productSaved: 'money',
  orderDelivered: 'money',
  staffAdded: 'administration',
  staffUpdated: 'administration',
  staffRemoved: 'administration',
  mapUpdated: 'administration',
  snapshotMatchingChanged: 'administration',
  compoundSettingsChanged: 'administration',
  rosterImported: 'residents',
  buildingSaved: 'residents',
  buildingRemoved: 'residents',
  unitSaved: 'residents',
  unitRemoved: 'residents',
  residenceSaved: 'residents',
  residenceRemoved: 'residents',
  residenceSold: 'residents',
  residentAdded: 'residents',
} as const satisfies Record<string, AuditCategory>;
export type AuditAction = keyof typeof AUDIT_CATEGORIES;

export function isAuditAction(action: string): action is AuditAction {
  return Object.hasOwn(AUDIT_CATEGORIES, action);
}

export function listCategoryActions(category: AuditCategory): AuditAction[] {
  return Object.keys(AUDIT_CATEGORIES)
    .filter(isAuditAction)
    .filter((action) => AUDIT_CATEGORIES[action] === category);
}
