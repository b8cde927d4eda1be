import type { Messages } from '../../i18n/messages';

export const householdMessages = {
  title: { zh: '家人租客', en: 'Household' },
  memberTitle: { zh: '成员详情', en: 'Member' },
  add: { zh: '添加成员', en: 'Add member' },
  added: {
    zh: '已添加，对方用这个手机号登录即可开门',
    en: 'Added. They can sign in with that number.',
  },
  edit: { zh: '编辑权限', en: 'Edit access' },
  renew: { zh: '续期', en: 'Renew' },
  me: { zh: '我', en: 'Me' },
  memberCount_one: { zh: '共 {{count}} 人', en: '{{count}} person' },
  memberCount_other: { zh: '共 {{count}} 人', en: '{{count}} people' },
  until: { zh: '至 {{date}}', en: 'until {{date}}' },
  readOnly: { zh: '成员和权限由业主管理。', en: 'The owner manages members and their access.' },
  empty: {
    title: { zh: '还没有其他成员', en: 'Just you so far' },
    message: {
      zh: '添加家人或租客的手机号，他们就能用自己的手机开门。',
      en: 'Add family or tenants by phone number, and they open doors with their own phones.',
    },
  },
  form: {
    role: { zh: '身份', en: 'Role' },
    name: { zh: '姓名', en: 'Name' },
    phoneHint: { zh: '对方还没有账号也可以添加。', en: 'They don’t need an account yet.' },
  },
  livesHere: { zh: '我也住在这里', en: 'I live here too' },
  livesHereHint: {
    zh: '关闭后，门口机呼叫这套房屋时不会通知您',
    en: 'Turn it off to get no calls from the gate for this home',
  },
} satisfies Messages;
