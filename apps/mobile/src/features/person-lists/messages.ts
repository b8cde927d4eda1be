import type { Messages } from '../../i18n/messages';

export const personListMessages = {
  title: { zh: '名单', en: 'People' },
  lists: { allow: { zh: '白名单', en: 'Allow list' }, block: { zh: '黑名单', en: 'Block list' } },
  add: {
    allow: { zh: '加入白名单', en: 'Allow a person' },
    block: { zh: '加入黑名单', en: 'Block a person' },
  },
  emptyTitles: {
    allow: { zh: '白名单是空的', en: 'No one is on the allow list' },
    block: { zh: '黑名单是空的', en: 'No one is blocked' },
  },
  purposes: {
    allow: {
      zh: '为常来的保洁、护工开通门禁。',
      en: 'Give regular cleaners and carers certain doors for certain dates.',
    },
    block: {
      zh: '名单中的人不能用任何方式开门，其发出的访客通行证也会失效；报警、报修和缴费不受影响。',
      en: 'A blocked person opens no door by any method, and their visitor passes stop. They can still raise alarms, report repairs and pay.',
    },
  },
  notes: { allow: { zh: '来访事由', en: 'Purpose' }, block: { zh: '原因', en: 'Reason' } },
  name: { zh: '姓名', en: 'Name' },
  purposePlaceholder: { zh: '如：保洁，每周二、周五', en: 'For example, cleaning on Tuesdays' },
  pickResident: { zh: '从住户中选择', en: 'Choose a resident' },
  notResident: { zh: '不是住户，手动填写', en: 'Not a resident? Enter their details' },
  identifierHint: {
    zh: '手机号、卡号和照片至少提供一项，只有姓名无法识别。',
    en: 'Give a phone number, a card or a photo. A name alone matches nobody.',
  },
  optionalCard: { zh: '门禁卡或身份证号（选填）', en: 'Fob or ID card number (optional)' },
  photo: { zh: '名单照片', en: 'On the list' },
  optionalPhoto: { zh: '照片（选填）', en: 'Photo (optional)' },
  photoHints: {
    allow: {
      zh: '方便门卫认人，不能用来刷脸。请先征得本人同意。',
      en: 'It helps guards recognize the person, and opens no door. Ask them first.',
    },
    block: {
      zh: '请用单人照，用于在审核和门口抓拍时比对。',
      en: 'One face only. It is compared with new face photos and gate snapshots.',
    },
  },
  photoOnly: {
    title: { zh: '只有照片时，只能提醒门卫', en: 'A photo alone can only alert the guards' },
    message: {
      zh: '要限制开门，还需要手机号或卡号。',
      en: 'Locking doors for this person takes a phone number or a card.',
    },
  },
  match: {
    badge: { zh: '疑似黑名单', en: 'Block-list resemblance' },
    title: { zh: '与黑名单中的“{{name}}”相似', en: 'Resembles “{{name}}” on the block list' },
    message: {
      zh: '系统可能认错，请对比照片。名单原因：{{note}}',
      en: 'This can be wrong, so compare the photos. Listed for: {{note}}',
    },
  },
  optionalPhoneHint: { zh: '选填', en: 'Optional' },
  qrCodeHint: {
    zh: '不填则生成二维码通行证，可以发给对方。',
    en: 'Without a card, the person gets a QR code that you can share.',
  },
  keepCredentialHint: {
    zh: '不填则保留现有的卡或二维码。',
    en: 'Leave it empty to keep the current card or QR code.',
  },
  startDate: { zh: '开始日期', en: 'From' },
  endDate: { zh: '结束日期', en: 'Until' },
  noEndDate: { zh: '长期有效', en: 'No end date' },
  card: { zh: '卡片', en: 'Card' },
  author: { zh: '添加人', en: 'Added by' },
  expired: { zh: '已到期', en: 'Ended' },
  sharePass: { zh: '发送通行证', en: 'Share pass' },
  remove: {
    action: { zh: '移出名单', en: 'Remove' },
    title: { zh: '把{{name}}移出名单？', en: 'Remove {{name}} from the list?' },
    allow: { zh: '移出后立即不能开门。', en: 'Their card or QR code stops working at once.' },
    block: {
      zh: '移出后，原有的门禁权限立即恢复。',
      en: 'Any access that they had works again at once.',
    },
    done: { zh: '已移出名单', en: 'Removed from the list' },
  },
} satisfies Messages;
