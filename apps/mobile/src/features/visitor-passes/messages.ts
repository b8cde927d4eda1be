import type { Messages } from '../../i18n/messages';

export const visitorMessages = {
  title: { zh: '访客', en: 'Visitors' },
  add: { zh: '邀请访客', en: 'Add visitor' },
  passTitle: { zh: '访客通行证', en: 'Visitor pass' },
  empty: {
    title: { zh: '还没有访客', en: 'No visitors yet' },
    message: {
      zh: '给亲友、外卖或家政发一张通行证，对方不用装应用就能进门。',
      en: 'Send a pass to a friend, a courier or a cleaner. They need no app.',
    },
  },
  notPermitted: {
    zh: '业主还没有给您开通邀请访客的权限。',
    en: 'The owner hasn’t allowed you to invite visitors.',
  },
  statuses: {
    upcoming: { zh: '未开始', en: 'Upcoming' },
    active: { zh: '生效中', en: 'Active' },
    used: { zh: '已用完', en: 'Used' },
    revoked: { zh: '已撤销', en: 'Revoked' },
    expired: { zh: '已过期', en: 'Expired' },
  },
  form: {
    preset: { zh: '来访类型', en: 'Who’s coming' },
    name: { zh: '访客称呼', en: 'Visitor’s name' },
    startsAt: { zh: '开始时间', en: 'From' },
    endsAt: { zh: '结束时间', en: 'Until' },
    durationHint: { zh: '最长 48 小时。', en: 'A pass lasts up to 48 hours.' },
    useCount: { zh: '开门次数', en: 'Entries' },
    useCountHint: { zh: '每扇门算一次', en: 'Each door opened uses one' },
    submit: { zh: '生成通行证', en: 'Create pass' },
  },
  presets: {
    guest: { zh: '亲友', en: 'Guest' },
    delivery: { zh: '外卖快递', en: 'Delivery' },
    service: { zh: '家政维修', en: 'Home service' },
    overnight: { zh: '留宿客人', en: 'Overnight guest' },
  },
  qrCode: { zh: '访客二维码', en: 'Visitor’s QR code' },
  passwordHint: {
    zh: '或在门口机选择 {{address}}，再输入密码',
    en: 'Or choose {{address}} at the gate, then enter this password',
  },
  inactiveHint: { zh: '这张通行证已不能开门', en: 'This pass no longer opens any door' },
  period: { zh: '有效时间', en: 'Valid' },
  remaining: { zh: '剩余次数', en: 'Entries left' },
  remainingValue: {
    zh: '{{remainingCount}} 次（共 {{maxUseCount}} 次）',
    en: '{{remainingCount}} of {{maxUseCount}}',
  },
  entered: { zh: '已从{{doorName}}进入', en: 'Came in through {{doorName}}' },
  unconfirmedEntry: {
    zh: '在{{doorName}}使用，未确认开门',
    en: 'Used at {{doorName}}, not confirmed',
  },
  share: { zh: '发给访客', en: 'Share' },
  shareText: {
    zh: '这是您来{{compoundName}}的通行证，到门口打开链接即可进门：{{url}}',
    en: 'Your pass for {{compoundName}}. Open it at the gate: {{url}}',
  },
  inviteAgain: { zh: '再次邀请', en: 'Invite again' },
  revoke: {
    action: { zh: '撤销', en: 'Revoke' },
    title: { zh: '撤销这张通行证？', en: 'Revoke this pass?' },
    message: {
      zh: '二维码和密码会立即失效。',
      en: 'Its QR code and password stop working at once.',
    },
    done: { zh: '通行证已撤销', en: 'Pass revoked' },
  },
} satisfies Messages;
