import type { Localized } from '@homeward/contracts/common';

/** The gate unit shows both languages at once, so that nobody has to find a switch. */
export const MESSAGES = {
  connecting: { zh: '正在连接', en: 'Connecting' },
  offline: { zh: '网络中断，正在重连', en: 'Offline. Reconnecting.' },
  doorOffline: {
    zh: '门禁暂时故障，请走其他入口',
    en: 'This door is out of order. Please use another entrance.',
  },
  askGuard: { zh: '请联系门卫或物业', en: 'Please ask a guard or the property office' },
  scanPrompt: { zh: '请出示二维码或刷卡', en: 'Show your QR code or swipe your card' },
  noCamera: {
    zh: '摄像头不可用，请刷卡或输入密码',
    en: 'No camera. Swipe a card or enter a password.',
  },
  snapshotNotice: {
    zh: '使用本机时会抓拍人脸用于安全比对，未匹配的不保存',
    en: 'This panel runs a security face check. It keeps only photos that match.',
  },
  propertyPhone: { zh: '物业电话', en: 'Property office' },
  usePassword: { zh: '密码开门', en: 'Password' },
  callResident: { zh: '呼叫住户', en: 'Call a resident' },
  callGuard: { zh: '呼叫门卫', en: 'Call a guard' },
  guards: { zh: '门卫', en: 'Guards' },
  calling: { zh: '正在呼叫，请面向摄像头', en: 'Calling. Please face the camera.' },
  speakNow: { zh: '已接通，请讲话', en: 'Connected. Please speak.' },
  hangUp: { zh: '挂断', en: 'Hang up' },
  noAnswer: { zh: '无人接听', en: 'No answer' },
  callEnded: { zh: '通话结束', en: 'Call ended' },
  callFailed: { zh: '暂时无法呼叫', en: 'Call unavailable' },
  chooseBuilding: { zh: '请选择楼栋', en: 'Choose the building' },
  chooseUnit: { zh: '请选择单元', en: 'Choose the unit' },
  enterRoom: { zh: '请输入房号', en: 'Enter the room number' },
  enterPassword: { zh: '请输入 6 位密码', en: 'Enter the 6-digit password' },
  back: { zh: '返回', en: 'Back' },
  next: { zh: '确定', en: 'OK' },
  erase: { zh: '删除', en: 'Delete' },
  pairingTitle: { zh: '请输入配对码', en: 'Enter the pairing code' },
  pairingHint: {
    zh: '管理员在「工作台 › 更多 › 门口机」中获取',
    en: 'An admin gets it in Console › More › Gate units',
  },
  pairingRefused: { zh: '配对码不正确或已失效', en: 'That code is wrong or has expired' },
  tooManyTries: { zh: '尝试次数过多，请稍后再试', en: 'Too many tries. Please wait a while.' },
  noConnection: { zh: '连不上服务器，请检查网络', en: 'No connection. Check the network.' },
} satisfies Record<string, Localized>;
