import type { NotificationContent } from '@homeward/contracts/notifications';

export function buildEventChanged(
  compoundId: string,
  postId: string,
  title: string,
): NotificationContent {
  return {
    type: 'eventChanged',
    audience: 'resident',
    compoundId,
    path: `/posts/${postId}`,
    text: {
      zh: { title: '活动安排有变', body: `您报名的“${title}”调整了时间或地点，请查看。` },
      en: { title: 'An event has changed', body: `“${title}” has a new time or venue.` },
    },
  };
}

export function buildEventCancelled(compoundId: string, title: string): NotificationContent {
  return {
    type: 'eventCancelled',
    audience: 'resident',
    compoundId,
    path: '/community?tab=event',
    text: {
      zh: { title: '活动已取消', body: `很抱歉，您报名的“${title}”已取消。` },
      en: { title: 'An event was cancelled', body: `Sorry, “${title}” won’t take place.` },
    },
  };
}
