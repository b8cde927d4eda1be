import type { NotificationContent } from '@homeward/contracts/notifications';

export function buildDoorsOffline(compoundId: string, doorNames: string[]): NotificationContent {
  return {
    type: 'doorsOffline',
    audience: 'staff',
    compoundId,
    path: '/staff-doors',
    text: {
      zh: {
        title: '门禁离线',
        body: `${doorNames.join('、')} 已离线，请检查电源、网络和设备密码。`,
      },
      en: {
        title: 'Door offline',
        body: `Offline: ${doorNames.join(', ')}. Check the power, the network and the device password.`,
      },
    },
  };
}
