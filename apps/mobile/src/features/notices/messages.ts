import type { Messages } from '../../i18n/messages';

export const noticeMessages = {
  title: { zh: '通知', en: 'Notices' },
  detailTitle: { zh: '通知详情', en: 'Notice' },
  pinned: { zh: '置顶', en: 'Pinned' },
  latest: { zh: '最新', en: 'Latest' },
  allResidents: { zh: '全体住户', en: 'All residents' },
  buildingCount: { zh: '{{buildingCount}} 栋楼', en: '{{buildingCount}} buildings' },
  signature: { zh: '{{compoundName}}物业服务中心', en: '{{compoundName}} property office' },
  categories: {
    general: { zh: '综合', en: 'General' },
    water: { zh: '供水', en: 'Water' },
    power: { zh: '供电', en: 'Power' },
    elevator: { zh: '电梯', en: 'Elevator' },
    safety: { zh: '安全', en: 'Safety' },
  },
  empty: {
    title: { zh: '还没有通知', en: 'No notices yet' },
    message: {
      zh: '停水、检修等消息会第一时间出现在这里。',
      en: 'Water cuts, inspections and other announcements appear here.',
    },
    staffMessage: {
      zh: '通知会即时送达住户，没打开应用的住户会收到邮件。',
      en: 'Residents get a notice at once in the app, or by email if it’s closed.',
    },
  },
  readCount: { zh: '{{readCount}} 人已读', en: '{{readCount}} read' },
  readProgress: {
    zh: '已读 {{readCount}} / {{audienceCount}} 人',
    en: 'Read by {{readCount}} of {{audienceCount}}',
  },
  withdrawalMessage: {
    zh: '住户将看不到这条通知。已经发出的邮件无法收回。',
    en: 'Residents will no longer see it. Emails already sent can’t be recalled.',
  },
  form: {
    create: { zh: '发布通知', en: 'New notice' },
    edit: { zh: '编辑通知', en: 'Edit notice' },
    category: { zh: '类别', en: 'Category' },
    audience: { zh: '通知范围', en: 'Send to' },
    someBuildings: { zh: '指定楼栋', en: 'Chosen buildings' },
    buildings: { zh: '楼栋', en: 'Buildings' },
    pin: { zh: '置顶', en: 'Pin to the top' },
    pinHint: { zh: '排在最前，并显示在住户首页', en: 'It also shows on residents’ Home' },
    notifyAgain: { zh: '再次提醒住户', en: 'Notify residents again' },
    notifyAgainHint: {
      zh: '时间等重要内容有变时开启，已读人数会重新统计',
      en: 'For an important change. The read count starts over.',
    },
  },
} satisfies Messages;
