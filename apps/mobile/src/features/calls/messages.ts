import type { Messages } from '../../i18n/messages';

export const callMessages = {
  callingRoom: { zh: '访客正在呼叫 {{address}}', en: 'A visitor is calling {{address}}' },
  callingGuards: { zh: '访客正在呼叫门卫', en: 'A visitor is calling the guards' },
  privacyHint: { zh: '对方还看不到、听不到您', en: 'They can’t see or hear you yet' },
  connecting: { zh: '正在接通…', en: 'Connecting…' },
  unavailable: {
    zh: '通话不可用，仍然可以开门',
    en: 'Call unavailable. You can still open the door.',
  },
  doorOpened: { zh: '门已打开', en: 'The door is open' },
  answeredElsewhere: { zh: '已由其他人接听', en: 'Answered on another phone' },
  ended: { zh: '通话已结束', en: 'Call ended' },
  accept: { zh: '接听', en: 'Accept' },
  decline: { zh: '拒接', en: 'Decline' },
  hangUp: { zh: '挂断', en: 'Hang up' },
  mute: { zh: '静音', en: 'Mute' },
  unmute: { zh: '取消静音', en: 'Unmute' },
  startCamera: { zh: '开摄像头', en: 'Camera on' },
  stopCamera: { zh: '关摄像头', en: 'Camera off' },
  denied: {
    audio: {
      zh: '没有麦克风权限，对方听不到您说话。',
      en: 'The microphone isn’t allowed, so they can’t hear you.',
    },
    video: {
      zh: '没有相机权限，对方看不到您。',
      en: 'The camera isn’t allowed, so they can’t see you.',
    },
  },
  history: {
    title: { zh: '门口来电', en: 'Gate calls' },
    emptyTitle: { zh: '还没有来电', en: 'No calls yet' },
    emptyMessage: {
      zh: '访客在门口机呼叫时，手机会响铃。未接来电和当时的照片会留在这里。',
      en: 'Your phone rings when a visitor calls from the gate. Missed calls stay here with a picture.',
    },
    snapshot: { zh: '来电时的照片', en: 'Picture of the caller' },
  },
  outcomes: {
    opened: { zh: '已开门', en: 'Door opened' },
    answered: { zh: '已接听', en: 'Answered' },
    answeredElsewhere: { zh: '他人已接', en: 'Answered by another' },
    declined: { zh: '已拒接', en: 'Declined' },
    missed: { zh: '未接', en: 'Missed' },
  },
} satisfies Messages;
