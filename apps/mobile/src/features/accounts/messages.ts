import type { Messages } from '../../i18n/messages';

export const accountMessages = {
  name: { zh: '姓名', en: 'Name' },
  nameHint: {
    zh: '请填写真实姓名，方便物业核对。',
    en: 'Use your real name, so the property office can recognize you.',
  },
  unnamed: { zh: '未填写姓名', en: 'No name yet' },
  setup: {
    title: { zh: '怎么称呼您？', en: 'What’s your name?' },
    message: {
      zh: '只有物业和您的家人能看到。',
      en: 'Only the property office and your household see it.',
    },
    submit: { zh: '下一步', en: 'Continue' },
  },
  profile: { zh: '个人资料', en: 'Profile' },
  email: {
    title: { zh: '邮箱', en: 'Email' },
    notSet: { zh: '未绑定', en: 'Not set' },
    verified: { zh: '已验证', en: 'Verified' },
    purpose: {
      zh: '绑定后，登录验证码和没来得及看的提醒会发到这个邮箱。',
      en: 'Sign-in codes, and alerts that you miss in the app, go to this address.',
    },
    address: { zh: '邮箱地址', en: 'Email address' },
    newAddress: { zh: '换成新邮箱', en: 'New email address' },
    requestCode: { zh: '发送验证码', en: 'Send code' },
    codeTitle: { zh: '验证邮箱', en: 'Verify your email' },
    codeMessage: {
      zh: '验证码已发送到 {{email}}，5 分钟内有效。',
      en: 'We sent a code to {{email}}. It works for 5 minutes.',
    },
    confirm: { zh: '完成绑定', en: 'Verify' },
    confirmed: { zh: '邮箱已绑定', en: 'Email verified' },
    remove: { zh: '解绑', en: 'Remove' },
    removeTitle: { zh: '解绑邮箱？', en: 'Remove this email?' },
    removeMessage: {
      zh: '解绑后，验证码和提醒将发到您的手机。',
      en: 'Codes and alerts will go to your phone instead.',
    },
  },
} satisfies Messages;
