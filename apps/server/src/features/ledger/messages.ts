import type { NotificationContent } from '@homeward/contracts/notifications';

const CHINESE_MESSAGES = {
  title: '电子收据',
  received: '已收款',
  refunded: '已退款',
  disclaimer: '本收据是缴费凭证，不是发票。如需发票请联系物业。',
  notFound: { title: '找不到这张收据', message: '链接可能不完整，请让对方重新发送。' },
};

const ENGLISH_MESSAGES: typeof CHINESE_MESSAGES = {
  title: 'Receipt',
  received: 'Received',
  refunded: 'Refunded',
  disclaimer: 'This is proof of payment. For a tax invoice (fapiao), ask the property office.',
  notFound: {
    title: 'We can’t find this receipt',
    message: 'The link may be incomplete. Ask for it again.',
  },
};

export const RECEIPT_MESSAGES = { zh: CHINESE_MESSAGES, en: ENGLISH_MESSAGES };

export function buildOrderPaid(compoundId: string): NotificationContent {
  return {
    type: 'orderPaid',
    audience: 'staff',
    compoundId,
    path: '/staff-orders',
    text: {
      zh: { title: '有订单待配送', body: '住户已付款，请安排配送。' },
      en: { title: 'An order is ready to deliver', body: 'The resident has paid.' },
    },
  };
}
