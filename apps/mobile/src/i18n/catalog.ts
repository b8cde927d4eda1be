import { accessMessages } from '../features/access/messages';
import { accountMessages } from '../features/accounts/messages';
import { approvalMessages } from '../features/approvals/messages';
import { bindingMessages } from '../features/bindings/messages';
import { cardMessages } from '../features/cards/messages';
import { compoundMessages } from '../features/compounds/messages';
import { consoleMessages } from '../features/console/messages';
import { doorMessages } from '../features/doors/messages';
import { faceMessages } from '../features/faces/messages';
import { gateUnitMessages } from '../features/gate-units/messages';
import { healthCodeMessages } from '../features/health-codes/messages';
import { homeMessages } from '../features/home/messages';
import { householdMessages } from '../features/household/messages';
import { navigationMessages } from '../features/navigation/messages';
import { passwordMessages } from '../features/passwords/messages';
import { personListMessages } from '../features/person-lists/messages';
import { privacyMessages } from '../features/privacy/messages';
import { qrCodeMessages } from '../features/qr-codes/messages';
import { residentMessages } from '../features/residents/messages';
import { scanningMessages } from '../features/scanning/messages';
import { sessionMessages } from '../features/sessions/messages';
import { settingsMessages } from '../features/settings/messages';
import { verificationCodeMessages } from '../features/verification-codes/messages';
import { visitorMessages } from '../features/visitor-passes/messages';
import { commonMessages } from './common-messages';
import { errorMessages } from './error-messages';
import type { Translations } from './messages';
import { validationMessages } from './validation-messages';

export const CATALOG = {
  access: accessMessages,
  accounts: accountMessages,
  approvals: approvalMessages,
  bindings: bindingMessages,
  cards: cardMessages,
  common: commonMessages,
  compounds: compoundMessages,
  console: consoleMessages,
  doors: doorMessages,
  errors: errorMessages,
  faces: faceMessages,
  gateUnits: gateUnitMessages,
  healthCodes: healthCodeMessages,
  home: homeMessages,
  household: householdMessages,
  navigation: navigationMessages,
  passwords: passwordMessages,
  personLists: personListMessages,
  privacy: privacyMessages,
  qrCodes: qrCodeMessages,
  residents: residentMessages,
  scanning: scanningMessages,
  sessions: sessionMessages,
  settings: settingsMessages,
  validation: validationMessages,
  verificationCodes: verificationCodeMessages,
  visitors: visitorMessages,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations<typeof CATALOG> };
  }
}
