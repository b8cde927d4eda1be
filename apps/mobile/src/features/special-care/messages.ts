import type { Messages } from '../../i18n/messages';

export const specialCareMessages = {
  title: { zh: '特别关爱', en: 'Special care' },
  note: { zh: '关爱备注', en: 'Care note' },
  statuses: {
    requested: { zh: '待同意', en: 'Invited' },
    active: { zh: '关爱中', en: 'Active' },
    declined: { zh: '未同意', en: 'Declined' },
  },
  none: {
    title: { zh: '未开通特别关爱', en: 'Special care is off' },
    message: {
      zh: '独居或行动不便，可以请物业开通。',
      en: 'If you live alone or need extra help, ask the property office to set it up.',
    },
  },
  offer: {
    title: { zh: '邀请您开通特别关爱', en: 'You’re offered special care' },
    message: {
      zh: '您同意后才会开通，随时可以关闭。',
      en: 'It starts only if you agree, and you can stop at any time.',
    },
    agree: { zh: '同意开通', en: 'I agree' },
    decline: { zh: '不需要', en: 'No, thanks' },
  },
  terms: {
    priority: { zh: '求助优先处理', en: 'You come first' },
    priorityDetails: {
      zh: '您的报警和报修排在最前。',
      en: 'Your alarms and repairs go to the top of the list.',
    },
    visit: { zh: '没消息就来看您', en: 'Staff check on you' },
    visitDetails: {
      zh: '连续 {{hours}} 小时没有报平安也没有开门，物业会来探访，并通知您的紧急联系人。',
      en: 'After {{hours}} hours with no check-in and no door use, staff visit and your emergency contacts are told.',
    },
    privacy: {
      zh: '处理您求助的物业人员和您的紧急联系人能看到这条备注。',
      en: 'Staff who help you, and your emergency contacts, can see this note.',
    },
  },
  checkIn: {
    question: { zh: '今天还好吗？', en: 'How are you today?' },
    done: { zh: '已报平安', en: 'You’ve checked in' },
    action: { zh: '报平安', en: 'I’m OK' },
    last: { zh: '上次：{{time}}', en: 'Last check-in: {{time}}' },
    never: { zh: '还没有报过平安', en: 'No check-in yet' },
    success: { zh: '收到，祝您一天顺心', en: 'Got it. Have a good day.' },
  },
  pause: {
    title: { zh: '外出暂停', en: 'Pause while away' },
    hint: { zh: '出远门时不用每天报平安', en: 'No check-ins during a trip' },
    activeHint: { zh: '已暂停，回家后可提前恢复', en: 'Paused. Resume when you’re back.' },
    message: {
      zh: '暂停期间物业不会探访，到期自动恢复。报警不受影响。',
      en: 'Staff won’t check on you until the pause ends. Alarms still work.',
    },
    days: { zh: '暂停 {{dayCount}} 天', en: 'Pause for {{dayCount}} days' },
    until: { zh: '暂停至 {{time}}', en: 'Paused until {{time}}' },
    resume: { zh: '我回来了，现在恢复', en: 'I’m back, resume now' },
  },
  withdrawal: {
    action: { zh: '关闭特别关爱', en: 'Turn off special care' },
    title: { zh: '关闭特别关爱？', en: 'Turn off special care?' },
    message: {
      zh: '物业将不再按时探访。您仍然可以随时报警。',
      en: 'Staff will stop checking on you. You can still send an alarm.',
    },
  },
  removal: {
    action: { zh: '移出关爱名单', en: 'Remove from special care' },
    title: { zh: '移出关爱名单？', en: 'Remove from special care?' },
    message: {
      zh: '备注会被删除，也不会再提醒探访。',
      en: 'The note is deleted, and welfare checks stop.',
    },
    success: { zh: '已移出', en: 'Removed' },
  },
  flags: {
    tab: { zh: '关爱名单', en: 'Residents' },
    add: { zh: '添加关爱住户', en: 'Add a resident' },
    chooseResident: { zh: '选择住户', en: 'Choose a resident' },
    noteExample: { zh: '如：独居，行走需要助行器', en: 'Lives alone. Uses a walking frame.' },
    noteHint: { zh: '住户本人也能看到。', en: 'The resident can read this too.' },
    period: { zh: '多久没有报平安或开门就提醒探访', en: 'Visit after no check-in or door use for' },
    hours: { zh: '{{hours}} 小时', en: '{{hours}} h' },
    request: { zh: '征求住户同意', en: 'Ask for consent' },
    requested: { zh: '已发送，住户同意后生效', en: 'Sent. It starts once they agree.' },
    emptyTitle: { zh: '还没有关爱住户', en: 'No one in special care' },
    emptyMessage: {
      zh: '添加独居、高龄或行动不便的住户，他们的求助会优先显示。',
      en: 'Add residents who live alone or need extra help. Their requests come first.',
    },
  },
  checks: {
    tab: { zh: '探访记录', en: 'Past visits' },
    waiting: {
      zh: '{{checkCount}} 位关爱住户需要探访',
      en: 'Welfare checks waiting: {{checkCount}}',
    },
    view: { zh: '去处理', en: 'View' },
    due: { zh: '待探访', en: 'Visit needed' },
    activeAgain: { zh: '已有新动态', en: 'Active again' },
    lastActivity: { zh: '最近活动 {{time}}', en: 'Last active {{time}}' },
    record: { zh: '记录探访', en: 'Record visit' },
    note: { zh: '探访情况', en: 'What you found' },
    noteExample: { zh: '如：已上门，老人一切都好', en: 'Visited. All is well.' },
    submit: { zh: '完成探访', en: 'Close welfare check' },
    closed: { zh: '探访已记录', en: 'Visit recorded' },
    emptyTitle: { zh: '还没有探访记录', en: 'No visits yet' },
    emptyMessage: { zh: '完成的探访会保存在这里。', en: 'Closed welfare checks are kept here.' },
  },
} satisfies Messages;
