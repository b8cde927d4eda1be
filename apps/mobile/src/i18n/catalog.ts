import { accessMessages } from '../features/access/messages';
import { accountDeletionMessages } from '../features/account-deletion/messages';
import { accountMessages } from '../features/accounts/messages';
import { alarmMessages } from '../features/alarms/messages';
import { approvalMessages } from '../features/approvals/messages';
import { auditLogMessages } from '../features/audit-entries/messages';
import { billMessages } from '../features/bills/messages';
import { bindingMessages } from '../features/bindings/messages';
import { callMessages } from '../features/calls/messages';
import { cameraMessages } from '../features/cameras/messages';
import { cardMessages } from '../features/cards/messages';
import { compoundSettingsMessages } from '../features/compound-settings/messages';
import { compoundMessages } from '../features/compounds/messages';
import { consoleMessages } from '../features/console/messages';
import { defaultDoorMessages } from '../features/door-settings/default-door-messages';
import { doorSettingsMessages } from '../features/door-settings/messages';
import { doorMessages } from '../features/doors/messages';
import { emergencyContactMessages } from '../features/emergency-contacts/messages';
import { faceAlertMessages } from '../features/face-alerts/messages';
import { faceEnrollmentMessages } from '../features/face-enrollments/messages';
import { faceTerminalMessages } from '../features/face-terminals/messages';
import { faceMessages } from '../features/faces/messages';
import { financeMessages } from '../features/finance/messages';
import { gateUnitMessages } from '../features/gate-units/messages';
import { healthCodeMessages } from '../features/health-codes/messages';
import { homeMessages } from '../features/home/messages';
import { householdMessages } from '../features/household/messages';
import { importMessages } from '../features/imports/messages';
import { mapEditorMessages } from '../features/map-editor/messages';
import { mapMessages } from '../features/maps/messages';
import { navigationMessages } from '../features/navigation/messages';
import { noticeMessages } from '../features/notices/messages';
import { notificationMessages } from '../features/notifications/messages';
import { overviewMessages } from '../features/overview/messages';
import { passwordMessages } from '../features/passwords/messages';
import { personListMessages } from '../features/person-lists/messages';
import { phoneMessages } from '../features/phones/messages';
import { photoMessages } from '../features/photos/messages';
import { postMessages } from '../features/posts/messages';
import { privacyMessages } from '../features/privacy/messages';
import { publishingMessages } from '../features/publishing/messages';
import { qrCodeMessages } from '../features/qr-codes/messages';
import { reconciliationMessages } from '../features/reconciliation/messages';
import { residentMessages } from '../features/residents/messages';
import { rosterMessages } from '../features/roster/messages';
import { scanningMessages } from '../features/scanning/messages';
import { sessionMessages } from '../features/sessions/messages';
import { settingsMessages } from '../features/settings/messages';
import { shopMessages } from '../features/shop/messages';
import { specialCareMessages } from '../features/special-care/messages';
import { staffMessages } from '../features/staff/messages';
import { ticketMessages } from '../features/tickets/messages';
import { verificationCodeMessages } from '../features/verification-codes/messages';
import { visitorMessages } from '../features/visitor-passes/messages';
import { commonMessages } from './common-messages';
import { errorMessages } from './error-messages';
import type { Translations } from './messages';
import { validationMessages } from './validation-messages';

export const CATALOG = {
  access: accessMessages,
  accountDeletion: accountDeletionMessages,
  accounts: accountMessages,
  alarms: alarmMessages,
  approvals: approvalMessages,
  auditLog: auditLogMessages,
  bills: billMessages,
  bindings: bindingMessages,
  calls: callMessages,
  cameras: cameraMessages,
  cards: cardMessages,
  common: commonMessages,
  compounds: compoundMessages,
  compoundSettings: compoundSettingsMessages,
  console: consoleMessages,
  defaultDoors: defaultDoorMessages,
  doors: doorMessages,
  doorSettings: doorSettingsMessages,
  emergencyContacts: emergencyContactMessages,
  errors: errorMessages,
  faceAlerts: faceAlertMessages,
  faceEnrollments: faceEnrollmentMessages,
  faces: faceMessages,
  faceTerminals: faceTerminalMessages,
  finance: financeMessages,
  gateUnits: gateUnitMessages,
  healthCodes: healthCodeMessages,
  home: homeMessages,
  household: householdMessages,
  imports: importMessages,
  mapEditor: mapEditorMessages,
  maps: mapMessages,
  navigation: navigationMessages,
  notices: noticeMessages,
  notifications: notificationMessages,
  overview: overviewMessages,
  passwords: passwordMessages,
  personLists: personListMessages,
  phones: phoneMessages,
  photos: photoMessages,
  posts: postMessages,
  privacy: privacyMessages,
  publishing: publishingMessages,
  qrCodes: qrCodeMessages,
  reconciliation: reconciliationMessages,
  residents: residentMessages,
  roster: rosterMessages,
  scanning: scanningMessages,
  sessions: sessionMessages,
  settings: settingsMessages,
  shop: shopMessages,
  specialCare: specialCareMessages,
  staff: staffMessages,
  tickets: ticketMessages,
  validation: validationMessages,
  verificationCodes: verificationCodeMessages,
  visitors: visitorMessages,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations<typeof CATALOG> };
  }
}
