import { faceAlertMessages } from '../features/face-alerts/messages';
import { faceEnrollmentMessages } from '../features/face-enrollments/messages';
import { faceTerminalMessages } from '../features/face-terminals/messages';

export const HARDWARE_CATALOG = {
  faceAlerts: faceAlertMessages,
  faceEnrollments: faceEnrollmentMessages,
  faceTerminals: faceTerminalMessages,
};

export const hardwareErrorMessages = {
  faceNotFound: {
    zh: '照片里没有找到人脸，请在光线充足处露出五官再拍一张。',
    en: 'We found no face in the photo. Try one in good light, with the whole face uncovered.',
  },
  multipleFaces: {
    zh: '照片里不止一个人，请拍一张单人照。',
    en: 'The photo shows more than one face. Try one with a single person.',
  },
  faceTooSmall: {
    zh: '人脸太小了，请靠近一些重拍。',
    en: 'Your face is too small in the photo. Move closer and retake it.',
  },
  faceTooDark: {
    zh: '光线太暗了，请面向光源重拍。',
    en: 'The photo is too dark. Face a window or a lamp and retake it.',
  },
  faceTilted: {
    zh: '头有些歪，请摆正后重拍。',
    en: 'Your head is tilted. Hold it upright and retake the photo.',
  },
  faceCheckUnavailable: {
    zh: '暂时无法检测照片，请稍后再提交。',
    en: 'We can’t check the photo right now. Send it again in a moment.',
  },
  faceAlertAlreadyReviewed: {
    zh: '同事已经核对过这条预警。',
    en: 'A colleague has already reviewed this alert.',
  },
};

export const hardwareValidationMessages = {
  faceEntryConsentRequired: {
    zh: '勾选同意后才能开通刷脸开门',
    en: 'Face entry needs your consent',
  },
};
