import type { NotificationContent } from '@homeward/contracts/notifications';

export function buildPasswordEntrySuspended(
  door: { compoundId: string; name: string },
  roomNumber: string,
): NotificationContent {
  return {
    type: 'passwordEntrySuspended',
    audience: 'staff',
    compoundId: door.compoundId,
    path: '/open-events',
    text: {
      zh: {
        title: '有人多次输错开门密码',
        body: `${door.name}（最后尝试房号 ${roomNumber}）。相关的密码开门已暂停 15 分钟，请前往查看。`,
      },
      en: {
        title: 'Repeated wrong passwords',
        body: `At ${door.name}, last for room ${roomNumber}. Password entry there is paused for 15 minutes. Please take a look.`,
      },
    },
  };
}
