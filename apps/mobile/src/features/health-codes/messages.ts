import type { Messages } from '../../i18n/messages';

export const healthCodeMessages = {
  title: { zh: '健康码', en: 'Health code' },
  status: { zh: '状态', en: 'Status' },
  endDate: { zh: '有效期至', en: 'Valid until' },
  endDateHint: {
    zh: '到期后状态变为“未登记”。',
    en: 'After that day the status becomes “Not set”.',
  },
  validUntil: { zh: '有效期至 {{date}}', en: 'Valid until {{date}}' },
  statuses: {
    green: { zh: '绿码', en: 'Green' },
    yellow: { zh: '黄码', en: 'Yellow' },
    red: { zh: '红码', en: 'Red' },
    unknown: { zh: '未登记', en: 'Not set' },
  },
  hints: {
    green: { zh: '对准门口机即可开门', en: 'Show it at the gate to enter' },
    yellow: { zh: '请使用其他方式开门', en: 'Please use another way in' },
    red: {
      zh: '不能用健康码开门，其他方式不受影响',
      en: 'It opens no door. Your other ways in still work.',
    },
    unknown: {
      zh: '请到物业登记，或使用其他方式开门',
      en: 'Ask the property office, or use another way in',
    },
  },
} satisfies Messages;
