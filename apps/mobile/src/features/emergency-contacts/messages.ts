import type { Messages } from '../../i18n/messages';

export const emergencyContactMessages = {
  title: { zh: '紧急联系人', en: 'Emergency contacts' },
  selected: {
    zh: '已选 {{contactCount}} 位，会同时收到通知',
    en: '{{contactCount}} will be notified too',
  },
  prompt: { zh: '选择同时通知哪些家人', en: 'Choose who else is notified' },
  intro: {
    title: { zh: '有事时通知谁？', en: 'Who should know?' },
    message: {
      zh: '您报警或没有按时报平安时，他们会立即收到通知，并能看到报警的位置和详情。',
      en: 'They’re told at once if you send an alarm or miss a check-in, and can see the alarm’s location and details.',
    },
  },
  empty: {
    title: { zh: '家里还没有其他成员', en: 'No one else in your home' },
    message: {
      zh: '业主添加家人后，就可以在这里选为紧急联系人。',
      en: 'Once the owner adds household members, you can choose them here.',
    },
  },
} satisfies Messages;
