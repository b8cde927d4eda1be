import { accountDeletionMessages } from '../features/account-deletion/messages';
import { noticeMessages } from '../features/notices/messages';
import { notificationMessages } from '../features/notifications/messages';
import { phoneMessages } from '../features/phones/messages';
import { photoMessages } from '../features/photos/messages';
import { postMessages } from '../features/posts/messages';
import { publishingMessages } from '../features/publishing/messages';
import { ticketMessages } from '../features/tickets/messages';

export const SERVICES_CATALOG = {
  accountDeletion: accountDeletionMessages,
  notices: noticeMessages,
  notifications: notificationMessages,
  phones: phoneMessages,
  photos: photoMessages,
  posts: postMessages,
  publishing: publishingMessages,
  tickets: ticketMessages,
};

export const servicesErrorMessages = {
  alreadySubmitted: {
    zh: '修改前的内容已提交成功。请返回列表打开它，再补充刚才的改动。',
    en: 'Your earlier version did arrive. Open it from the list to add these changes.',
  },
  ticketStatusChanged: {
    zh: '这条工单的状态刚有变化，请查看最新进展。',
    en: 'This ticket’s status just changed. Check the latest progress.',
  },
  eventFull: {
    zh: '名额刚刚报满，有人退出后可以再报名。',
    en: 'The last spot was just taken. You can join if someone leaves.',
  },
  eventEnded: { zh: '活动已经结束了。', en: 'This event has ended.' },
  capacityBelowAttendeeCount: {
    zh: '名额不能少于已报名的人数。',
    en: 'Capacity can’t be lower than the number who have joined.',
  },
  lastAdminAccount: {
    zh: '您是小区唯一的管理员。请先添加另一位管理员，再注销账号。',
    en: 'You’re a compound’s only admin. Add another admin before you delete your account.',
  },
};

export const servicesValidationMessages = {
  tooManyPhotos: {
    zh: '照片太多了，请删除几张',
    en: 'That’s too many photos. Please remove some.',
  },
  timeInPast: {
    zh: '这个时间已经过了，请重新选择',
    en: 'That time has passed. Choose a later one.',
  },
  endNotAfterStart: { zh: '结束时间要晚于开始时间', en: 'The end must be after the start' },
  invalidCapacity: {
    zh: '请输入 1 到 10000 之间的整数',
    en: 'Enter a whole number from 1 to 10,000',
  },
  invalidDialableNumber: {
    zh: '请输入电话号码，如 0571-8800 1234 或 95598',
    en: 'Enter a number such as 0571-8800 1234 or 95598',
  },
};
