import type { Messages } from '../../i18n/messages';

export const cardMessages = {
  title: { zh: '身份证和门禁卡', en: 'ID card and key fobs' },
  kinds: { idCard: { zh: '身份证', en: 'ID card' }, fob: { zh: '门禁卡', en: 'Key fob' } },
  endsWith: { zh: '尾号 {{characters}}', en: 'Ends in {{characters}}' },
  unverified: { zh: '等待物业核验', en: 'Waiting for verification' },
  turnedOff: { zh: '住户已停用', en: 'Turned off by the resident' },
  allow: {
    idCard: { zh: '允许刷身份证开门', en: 'Allow ID card at the gate' },
    fob: { zh: '允许刷这张卡开门', en: 'Allow this fob at the gate' },
  },
  remove: {
    action: { zh: '移除', en: 'Remove' },
    label: {
      zh: '移除：尾号 {{characters}} 的卡',
      en: 'Remove the card that ends in {{characters}}',
    },
    title: { zh: '移除这张卡？', en: 'Remove this card?' },
    message: {
      zh: '移除后立即不能开门，再次使用需要物业办理。',
      en: 'It stops opening doors at once. The property office must add it again.',
    },
    done: { zh: '已移除', en: 'Card removed' },
  },
  idCard: {
    add: { zh: '登记身份证', en: 'Add your ID card' },
    introTitle: { zh: '刷身份证也能进门', en: 'Get in with your ID card' },
    addHint: {
      zh: '没带手机时，刷身份证也能开门',
      en: 'Get in with it when you don’t have your phone',
    },
    number: { zh: '身份证号', en: 'ID card number' },
    privacy: {
      zh: '我们不保存完整号码，只保留加密摘要和后四位。提交后请带身份证到物业核验。',
      en: 'We keep only a protected fingerprint of the number and its last four characters. Show the card at the property office to have it verified.',
    },
    submit: { zh: '提交核验', en: 'Submit for verification' },
  },
  fob: {
    add: { zh: '发门禁卡', en: 'Add a key fob' },
    number: { zh: '卡号', en: 'Card number' },
    hint: {
      zh: '把读卡器连接到这台设备后刷卡，也可以输入卡面上的号码。',
      en: 'Connect a card reader to this device and swipe the card, or type the number printed on it.',
    },
    added: { zh: '门禁卡已生效', en: 'Key fob added' },
  },
  verification: {
    title: { zh: '身份证核验', en: 'ID cards to verify' },
    hint: {
      zh: '请核对住户出示的身份证：姓名和号码后四位都一致才能通过。',
      en: 'Look at the resident’s card. Approve only if the name and the last four characters match.',
    },
    rejectionTitle: { zh: '驳回{{name}}的身份证？', en: 'Decline {{name}}’s ID card?' },
    rejectionMessage: {
      zh: '住户需要重新提交号码。',
      en: 'The resident will need to submit the number again.',
    },
    emptyTitle: { zh: '没有待核验的身份证', en: 'No ID cards to verify' },
    emptyMessage: {
      zh: '住户提交后会出现在这里。',
      en: 'They appear here when residents submit them.',
    },
  },
} satisfies Messages;
