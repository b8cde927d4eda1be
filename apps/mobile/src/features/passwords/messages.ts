import type { Messages } from '../../i18n/messages';

export const passwordMessages = {
  title: { zh: '我的开门密码', en: 'Your door password' },
  hintTitle: {
    zh: '在门口机选择房号，再输入密码',
    en: 'Choose your home at the gate, then enter it',
  },
  hint: {
    zh: '请勿告诉他人，访客请使用访客通行证',
    en: 'Keep it to yourself. Give visitors their own pass.',
  },
  regenerate: { zh: '换一个密码', en: 'Regenerate' },
  regenerateTitle: { zh: '更换开门密码？', en: 'Get a new password?' },
  regenerateMessage: {
    zh: '原来的密码会立即失效。',
    en: 'Your current password stops working at once.',
  },
  regenerated: { zh: '密码已更换', en: 'Password changed' },
} satisfies Messages;
