import type { Messages } from '../../i18n/messages';

export const accountDeletionMessages = {
  title: { zh: '注销账号', en: 'Delete account' },
  introTitle: { zh: '注销后无法恢复', en: 'This can’t be undone' },
  introMessage: {
    zh: '将不能再用归家开门、报警或缴费。',
    en: 'You’ll no longer be able to open doors, raise alarms or pay with Homeward.',
  },
  consequences: {
    deleted: {
      title: { zh: '会被删除', en: 'What is deleted' },
      body: {
        zh: '姓名、手机号、邮箱、房屋绑定、人脸照片、开门凭证、访客通行证和消息。所有设备都会退出登录。',
        en: 'Your name, number, email, linked homes, face photos, door credentials, visitor passes and notifications. Every device is signed out.',
      },
    },
    household: {
      title: { zh: '家人和租客', en: 'Family and tenants' },
      body: {
        zh: '如果您是业主，关联在您名下的家人和租客将被暂停门禁权限。',
        en: 'If you’re an owner, the members linked to you have their access paused.',
      },
    },
    anonymized: {
      title: { zh: '去除身份后保留', en: 'Kept without your identity' },
      body: {
        zh: '报修投诉、账单、报警和开门记录会保留，但不再关联到您。',
        en: 'Tickets, bills, alarms and door records stay, but no longer identify you.',
      },
    },
    retained: {
      title: { zh: '物业自己的记录', en: 'The property’s own records' },
      body: {
        zh: '业主名册、银行流水和黑名单不受影响。未缴的费用仍需缴纳。',
        en: 'The owner roster, bank statements and block list are unchanged. Unpaid bills are still due.',
      },
    },
  },
  confirmTitle: { zh: '确定注销账号？', en: 'Delete your account?' },
  confirmMessage: {
    zh: '账号会立即删除，无法找回。业主名册、银行流水和黑名单由物业保留。',
    en: 'It’s deleted at once, for good. The property office keeps its roster, bank statements and block list.',
  },
  confirm: { zh: '永久注销', en: 'Delete for good' },
  done: { zh: '账号已注销', en: 'Your account is deleted' },
} satisfies Messages;
