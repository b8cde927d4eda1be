import type { NotificationContent } from '@homeward/contracts/notifications';

export function buildOrderDelivered(
  compoundId: string,
  { id, title }: { id: string; title: string },
): NotificationContent {
  return {
    type: 'orderDelivered',
    audience: 'resident',
    compoundId,
    path: `/orders/${id}`,
    text: {
      zh: { title: '订单已送达', body: `您购买的“${title}”已送达，请查收。` },
      en: { title: 'Your order has arrived', body: `“${title}” was delivered.` },
    },
  };
}
