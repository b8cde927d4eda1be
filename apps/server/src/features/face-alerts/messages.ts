import type { NotificationContent } from '@homeward/contracts/notifications';

export function getAlertPath(alertId: string): string {
  return `/face-alerts/${alertId}`;
}

/** Names nobody, because no guard has confirmed the match yet. */
export function buildFaceAlertRaised(
  compoundId: string,
  { id, doorName }: { id: string; doorName: string },
): NotificationContent {
  return {
    type: 'faceAlertRaised',
    audience: 'staff',
    compoundId,
    path: getAlertPath(id),
    topics: ['faceAlerts'],
    text: {
      zh: { title: '疑似黑名单人员', body: `${doorName}抓拍到的人与黑名单照片相似，请尽快核对。` },
      en: {
        title: 'Possible block-list match',
        body: `Someone at ${doorName} resembles a block-list photo. Please compare the pictures.`,
      },
    },
  };
}
