import type { Messages } from '../../i18n/messages';

export const qrCodeMessages = {
  label: { zh: '开门二维码', en: 'Door QR code' },
  countdown: { zh: '{{seconds}} 秒后自动更新', en: 'New code in {{seconds}} s' },
  hintTitle: { zh: '对准门口机即可开门', en: 'Hold it up to the gate’s reader' },
  hint: { zh: '手机没有信号也能用', en: 'Works even when your phone has no signal' },
} satisfies Messages;
