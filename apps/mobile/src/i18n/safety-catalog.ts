import { alarmMessages } from '../features/alarms/messages';
import { emergencyContactMessages } from '../features/emergency-contacts/messages';
import { mapMessages } from '../features/maps/messages';
import { specialCareMessages } from '../features/special-care/messages';

export const SAFETY_CATALOG = {
  alarms: alarmMessages,
  emergencyContacts: emergencyContactMessages,
  maps: mapMessages,
  specialCare: specialCareMessages,
};

export const safetyErrorMessages = {
  alarmAlreadyAccepted: { zh: '同事已先一步接警。', en: 'A colleague accepted this alarm first.' },
  alarmClosed: { zh: '这起报警已经结束。', en: 'This alarm has already been closed.' },
  careConsentRequired: { zh: '请先同意开通特别关爱。', en: 'Turn on special care first.' },
  welfareCheckClosed: {
    zh: '同事已经记录了这次探访。',
    en: 'A colleague has already recorded this visit.',
  },
};

export const safetyValidationMessages = {};
