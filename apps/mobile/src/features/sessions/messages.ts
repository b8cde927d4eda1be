import type { Messages } from '../../i18n/messages';

export const sessionMessages = {
  signIn: {
    title: { zh: '欢迎回家', en: 'Welcome home' },
    tagline: {
      zh: '开门、访客、缴费、报修，一部手机就够了',
      en: 'Doors, visitors, bills and repairs, all from your phone',
    },
    otherLanguage: { zh: 'English', en: '中文' },
    requestCode: { zh: '获取验证码', en: 'Get code' },
    privacyConsent: { zh: '我已阅读并同意', en: 'I have read and accept the' },
    privacyLink: { zh: '《隐私政策》', en: 'Privacy Policy' },
  },
  code: {
    title: { zh: '输入验证码', en: 'Enter your code' },
    message: {
      zh: '已为 {{phoneNumber}} 发送，5 分钟内有效。',
      en: 'We sent a code for {{phoneNumber}}. It works for 5 minutes.',
    },
    submit: { zh: '登录', en: 'Sign in' },
    sendToPhone: { zh: '改发到我的手机', en: 'Send to my phone instead' },
    helpTitle: { zh: '收不到验证码？', en: 'No code yet?' },
    help: {
      zh: '绑定过邮箱的，请查看邮箱；否则请查看短信或运营商的手机邮箱（139、189、沃邮箱）。',
      en: 'If you added an email address, look there. Otherwise check your texts or your carrier’s mailbox (139, 189 or Wo).',
    },
  },
  list: {
    title: { zh: '登录设备', en: 'Signed-in devices' },
    hint: {
      zh: '这些设备都能用您的账号开门。不认识或已丢失的设备，请立即退出。',
      en: 'These devices can open your doors. Sign out any that you lost or don’t recognize.',
    },
    unknownDevice: { zh: '未知设备', en: 'Unknown device' },
    thisDevice: { zh: '本机', en: 'This device' },
    lastUsed: { zh: '最近使用：{{day}}', en: 'Last used: {{day}}' },
    revoke: { zh: '退出', en: 'Sign out' },
    revokeLabel: { zh: '退出 {{deviceName}}', en: 'Sign out {{deviceName}}' },
    revokeTitle: { zh: '退出 {{deviceName}}？', en: 'Sign out {{deviceName}}?' },
    revokeMessage: {
      zh: '这台设备将立即无法开门，需要重新登录。',
      en: 'It stops opening doors at once, until you sign in on it again.',
    },
    revoked: { zh: '该设备已退出', en: 'Device signed out' },
  },
  signOut: {
    action: { zh: '退出登录', en: 'Sign out' },
    title: { zh: '退出登录？', en: 'Sign out?' },
    message: {
      zh: '退出后，这台手机不能开门，也收不到提醒。',
      en: 'This phone won’t open doors or show alerts until you sign in again.',
    },
  },
} satisfies Messages;
