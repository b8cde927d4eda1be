import type { Messages } from '../../i18n/messages';

export const scanningMessages = {
  title: { zh: '扫码放行', en: 'Scan' },
  door: { zh: '放行的门', en: 'Door to open' },
  guidance: {
    zh: '对准住户或访客的二维码',
    en: 'Point the camera at a resident’s or visitor’s QR code',
  },
  checking: { zh: '正在验证', en: 'Checking' },
  permissionReason: {
    zh: '用于扫描住户和访客的二维码。',
    en: 'It reads residents’ and visitors’ QR codes.',
  },
  cameraFailed: {
    zh: '相机暂时不可用，请改为输入密码。',
    en: 'The camera isn’t working. Enter a password instead.',
  },
  usePassword: { zh: '输入密码', en: 'Enter a password' },
  passwordHint: { zh: '请询问要去的房号和密码', en: 'Ask for the home and the password' },
  password: { zh: '6 位密码', en: '6-digit password' },
  submitPassword: { zh: '验证并打开{{doorName}}', en: 'Check and open {{doorName}}' },
  next: { zh: '下一位', en: 'Next person' },
  verdicts: {
    ok: { zh: '请通行', en: 'Let them in' },
    denied: { zh: '不予放行', en: 'No entry' },
    failed: { zh: '验证通过，门未打开', en: 'Valid, but the door didn’t open' },
    timeout: { zh: '验证通过，开门未确认', en: 'Valid, but opening isn’t confirmed' },
    pending: { zh: '验证通过，正在开门', en: 'Valid. The door is opening.' },
  },
  visitor: { zh: '访客', en: 'Visitor' },
  host: { zh: '邀请人', en: 'Host' },
} satisfies Messages;
