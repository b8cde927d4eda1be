import type { Messages } from '../../i18n/messages';

export const staffMessages = {
  title: { zh: '员工管理', en: 'Staff' },
  add: { zh: '添加员工', en: 'Add a staff member' },
  edit: { zh: '编辑员工', en: 'Edit staff member' },
  self: { zh: '我', en: 'You' },
  intro: {
    zh: '员工用自己的手机号登录，只能看到所在岗位的工作。',
    en: 'Staff sign in with their own number, and see only their roles’ work.',
  },
  name: { zh: '姓名', en: 'Name' },
  phoneHint: {
    zh: '对方用这个手机号登录即可，无需提前注册。',
    en: 'They sign in with this number. They need no account yet.',
  },
  roles: { zh: '岗位', en: 'Roles' },
  roleDescriptions: {
    guard: {
      zh: '报警、扫码、呼叫、监控、黑白名单',
      en: 'Alarms, scanning, calls, cameras, block and allow lists',
    },
    customerService: {
      zh: '入住审核、工单、通知、特别关爱',
      en: 'Approvals, tickets, notices, special care',
    },
    finance: { zh: '账单、收款、对账', en: 'Bills, payments, bank statements' },
    admin: { zh: '以上全部，以及小区设置和员工管理', en: 'All of these, plus settings and staff' },
  },
  allDoors: { zh: '可开全部门禁', en: 'Can open every door' },
  remove: {
    action: { zh: '移除', en: 'Remove' },
    title: { zh: '移除这位员工？', en: 'Remove this staff member?' },
    message: {
      zh: '员工权限立即失效，住户身份不受影响。',
      en: 'They lose the Console and their staff doors at once. A home of their own is not affected.',
    },
    done: { zh: '已移除', en: 'Removed' },
  },
} satisfies Messages;
