import type { DenialReason } from '@homeward/contracts/access';
import type { Localized } from '@homeward/contracts/common';
import type { Messages } from '../../i18n/messages';

const denialReasons: Record<DenialReason, Localized> = {
  unknownCredential: { zh: '凭证无效', en: 'Not recognized' },
  bindingNotApproved: { zh: '尚未通过审核', en: 'Not approved yet' },
  bindingSuspended: { zh: '权限已暂停', en: 'Access paused' },
  bindingExpired: { zh: '权限已到期', en: 'Access ended' },
  doorNotGranted: { zh: '没有这扇门的权限', en: 'No access to this door' },
  doorOffline: { zh: '设备离线', en: 'Door offline' },
  personBlocked: { zh: '已被限制通行', en: 'Access restricted' },
  passRevoked: { zh: '通行证已撤销', en: 'Pass revoked' },
  passNotStarted: { zh: '通行证未到生效时间', en: 'Pass not started yet' },
  passExpired: { zh: '通行证已过期', en: 'Pass expired' },
  passLimitReached: { zh: '通行证次数已用完', en: 'Pass used up' },
  passwordSuspended: { zh: '密码错误次数过多', en: 'Too many wrong passwords' },
  healthCodeRed: { zh: '健康码为红码', en: 'Red health code' },
  healthCodeUnconfirmed: {
    zh: '健康码非绿码，请改用其他方式',
    en: 'Health code not green. Use another way in.',
  },
  cardNotVerified: { zh: '身份证尚未核验', en: 'ID card not verified' },
  methodDisabled: { zh: '这种开门方式已关闭', en: 'This way in is turned off' },
};

export const accessMessages = {
  title: { zh: '开门', en: 'Open Door' },
  tabs: {
    tap: { zh: '一键', en: 'One tap' },
    qr: { zh: '二维码', en: 'QR code' },
    password: { zh: '密码', en: 'Password' },
    cards: { zh: '卡证', en: 'Cards' },
  },
  log: {
    title: { zh: '通行记录', en: 'Entry log' },
    door: { zh: '门', en: 'Door' },
    method: { zh: '方式', en: 'Method' },
    result: { zh: '结果', en: 'Result' },
    date: { zh: '按日期查看', en: 'Go to a date' },
    until: { zh: '{{date}}及之前', en: 'Up to {{date}}' },
    emptyTitle: { zh: '没有通行记录', en: 'No entries' },
    emptyMessage: {
      zh: '放行和拒绝都会记在这里。',
      en: 'Each opened door and each refused try is listed here.',
    },
    clearFilters: { zh: '清除筛选', en: 'Clear filters' },
  },
  actions: {
    idle: { zh: '开门', en: 'Open' },
    opening: { zh: '开门中', en: 'Opening' },
    opened: { zh: '已开门', en: 'Opened' },
    failed: { zh: '重试', en: 'Retry' },
  },
  // Each contains its button's visible text, which is what a voice control user says.
  actionLabels: {
    idle: { zh: '开门，{{doorName}}', en: 'Open {{doorName}}' },
    opening: { zh: '开门中，{{doorName}}', en: 'Opening {{doorName}}' },
    opened: { zh: '已开门，{{doorName}}', en: '{{doorName}} opened' },
    failed: { zh: '重试，{{doorName}}', en: 'Retry {{doorName}}' },
  },
  failure: {
    title: { zh: '{{doorName}}没有打开', en: '{{doorName}} didn’t open' },
    unconfirmedTitle: { zh: '未能确认{{doorName}}是否打开', en: '{{doorName}}: not confirmed' },
    unconfirmed: {
      zh: '门可能已开，请先推门试试。',
      en: 'It may have opened. Try the door before you tap again.',
    },
    noConnection: { zh: '没有网络，开门指令未发送。', en: 'No connection. Nothing was sent.' },
    deviceFailure: { zh: '门禁设备出现故障。', en: 'The door’s lock isn’t responding.' },
  },
  history: {
    title: { zh: '开门记录', en: 'History' },
    visitor: { zh: '访客 {{name}}', en: 'Visitor: {{name}}' },
    emptyTitle: { zh: '还没有开门记录', en: 'No doors opened yet' },
    emptyMessage: {
      zh: '您的开门记录，家人和业主看不到。',
      en: 'Each door that you open is listed here. Your household can’t see it.',
    },
  },
  methods: {
    tap: { zh: '一键开门', en: 'One tap' },
    password: { zh: '密码', en: 'Password' },
    qr: { zh: '二维码', en: 'QR code' },
    healthCode: { zh: '健康码', en: 'Health code' },
    idCard: { zh: '刷卡', en: 'Card' },
    video: { zh: '视频通话', en: 'Video call' },
    face: { zh: '刷脸', en: 'Face' },
  },
  results: {
    pending: { zh: '开门中', en: 'Opening' },
    ok: { zh: '已开门', en: 'Opened' },
    denied: { zh: '未放行', en: 'Denied' },
    failed: { zh: '未打开', en: 'Failed' },
    timeout: { zh: '未确认', en: 'Not confirmed' },
  },
  denialReasons,
} satisfies Messages;
