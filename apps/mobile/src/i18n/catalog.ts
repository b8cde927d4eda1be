import { accessMessages } from '../features/access/messages';
import { accountMessages } from '../features/accounts/messages';
import { approvalMessages } from '../features/approvals/messages';
import { bindingMessages } from '../features/bindings/messages';
import { compoundMessages } from '../features/compounds/messages';
import { consoleMessages } from '../features/console/messages';
import { doorMessages } from '../features/doors/messages';
import { faceMessages } from '../features/faces/messages';
import { homeMessages } from '../features/home/messages';
import { navigationMessages } from '../features/navigation/messages';
import { privacyMessages } from '../features/privacy/messages';
import { residentMessages } from '../features/residents/messages';
import { sessionMessages } from '../features/sessions/messages';
import { settingsMessages } from '../features/settings/messages';
import { verificationCodeMessages } from '../features/verification-codes/messages';
import { commonMessages } from './common-messages';
import { errorMessages } from './error-messages';
import type { Translations } from './messages';
import { validationMessages } from './validation-messages';

export const CATALOG = {
  access: accessMessages,
  accounts: accountMessages,
  approvals: approvalMessages,
  bindings: bindingMessages,
  common: commonMessages,
  compounds: compoundMessages,
  console: consoleMessages,
  doors: doorMessages,
  errors: errorMessages,
  faces: faceMessages,
  home: homeMessages,
  navigation: navigationMessages,
  privacy: privacyMessages,
  residents: residentMessages,
  sessions: sessionMessages,
  settings: settingsMessages,
  validation: validationMessages,
  verificationCodes: verificationCodeMessages,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations<typeof CATALOG> };
  }
}
