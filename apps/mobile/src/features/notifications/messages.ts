import type { Messages } from '../../i18n/messages';

export const notificationMessages = {
  title: { zh: '消息', en: 'Notifications' },
  unread: { zh: '未读', en: 'Unread' },
  unreadCount: { zh: '{{unreadCount}} 条未读', en: '{{unreadCount}} unread' },
  readAll: { zh: '全部已读', en: 'Mark all read' },
  empty: {
    title: { zh: '还没有消息', en: 'No notifications yet' },
    message: {
      zh: '物业通知、报修进展等消息都会保存在这里。',
      en: 'Notices, repair updates and other alerts are kept here.',
    },
  },
  preferences: {
    title: { zh: '提醒设置', en: 'Notification settings' },
    explanation: {
      zh: '没打开归家时，我们会发邮件提醒您。关闭某一类后，仍可在“消息”里查看。',
      en: 'When the app is closed, we email you. Anything you turn off still appears in Notifications.',
    },
    section: { zh: '通过邮件提醒', en: 'Email me about' },
    locked: { zh: '物业人员不能关闭', en: 'Always on for staff' },
    destination: { zh: '接收邮箱', en: 'Send to' },
    carrierMailbox: { zh: '手机号对应的运营商邮箱', en: 'Your phone carrier’s mailbox' },
  },
  categories: {
    alarms: { zh: '紧急报警', en: 'Alarms' },
    care: { zh: '特别关爱', en: 'Special care' },
    calls: { zh: '门口机来电', en: 'Gate calls' },
    access: { zh: '访客与门禁', en: 'Visitors and doors' },
    notices: { zh: '物业通知', en: 'Notices' },
    tickets: { zh: '报修与投诉', en: 'Repairs and complaints' },
    bills: { zh: '账单与缴费', en: 'Bills and payments' },
    events: { zh: '报名的活动', en: 'Events you joined' },
    bindings: { zh: '房屋与审核', en: 'Homes and approvals' },
  },
} satisfies Messages;
