import type { Messages } from '../../i18n/messages';

export const verificationCodeMessages = {
  label: { zh: '6 位验证码', en: '6-digit code' },
  resend: { zh: '重新获取验证码', en: 'Send a new code' },
  resendCountdown: { zh: '{{seconds}} 秒后可重新获取', en: 'New code in {{seconds}} s' },
  resent: { zh: '验证码已重新发送', en: 'New code sent' },
} satisfies Messages;
