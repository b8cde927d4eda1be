import type { Messages } from '../../i18n/messages';

export const postMessages = {
  news: {
    tab: { zh: '资讯', en: 'News' },
    title: { zh: '社区资讯', en: 'News' },
    create: { zh: '发布资讯', en: 'New article' },
    edit: { zh: '编辑资讯', en: 'Edit article' },
    emptyTitle: { zh: '还没有资讯', en: 'No news yet' },
    emptyMessage: {
      zh: '小区里的新鲜事会出现在这里。',
      en: 'Stories from around the compound appear here.',
    },
  },
  service: {
    tab: { zh: '服务', en: 'Services' },
    title: { zh: '生活服务', en: 'Service' },
    create: { zh: '发布服务', en: 'New service' },
    edit: { zh: '编辑服务', en: 'Edit service' },
    emptyTitle: { zh: '还没有服务', en: 'No services yet' },
    emptyMessage: {
      zh: '物业推荐的家政、维修等服务会出现在这里。',
      en: 'Cleaning, repairs and other help that the property office lists appear here.',
    },
  },
  event: {
    tab: { zh: '活动', en: 'Events' },
    title: { zh: '活动详情', en: 'Event' },
    create: { zh: '发布活动', en: 'New event' },
    edit: { zh: '编辑活动', en: 'Edit event' },
    emptyTitle: { zh: '还没有活动', en: 'No events yet' },
    emptyMessage: {
      zh: '有新活动时，住户可以在社区页报名。',
      en: 'When there’s an event, residents can join it in Community.',
    },
  },
  call: { zh: '电话咨询', en: 'Call' },
  attendance: {
    join: { zh: '报名', en: 'Join' },
    leave: { zh: '取消报名', en: 'Leave' },
    open: { zh: '报名中', en: 'Open to join' },
    joined: { zh: '已报名', en: 'Joined' },
    full: { zh: '名额已满', en: 'Full' },
    ended: { zh: '已结束', en: 'Ended' },
    joinedToast: { zh: '报名成功', en: 'You’re on the list' },
    leftToast: { zh: '已取消报名', en: 'You’ve left the event' },
    leaveTitle: { zh: '不参加了？', en: 'Leave this event?' },
    leaveMessage: {
      zh: '名额会让给其他邻居。只要还有名额，您可以再次报名。',
      en: 'Your spot goes to a neighbor. You can join again while there’s room.',
    },
    stay: { zh: '继续参加', en: 'Keep my spot' },
    count: { zh: '已报名 {{attendeeCount}} 人', en: '{{attendeeCount}} going' },
    countOfCapacity: {
      zh: '已报名 {{attendeeCount}} / {{capacity}}',
      en: '{{attendeeCount}} of {{capacity}} spots taken',
    },
  },
  attendees: {
    title: { zh: '报名名单', en: 'Attendees' },
    emptyTitle: { zh: '还没有人报名', en: 'No one has joined yet' },
    emptyMessage: {
      zh: '发一条通知，让更多住户知道这场活动。',
      en: 'Send a notice to let residents know about it.',
    },
  },
  withdrawalMessage: { zh: '住户将看不到这条内容。', en: 'Residents will no longer see it.' },
  cancellationMessage: {
    zh: '活动将被取消，已报名的住户会收到通知。',
    en: 'The event is cancelled, and everyone who joined is told.',
  },
  form: {
    cover: { zh: '封面图（选填）', en: 'Cover image (optional)' },
    coverHint: { zh: '横向的图片效果最好。', en: 'A landscape picture works best.' },
    phoneNumber: { zh: '联系电话', en: 'Contact number' },
    startsAt: { zh: '开始时间', en: 'Starts' },
    endsAt: { zh: '结束时间', en: 'Ends' },
    venue: { zh: '地点', en: 'Venue' },
    venuePlaceholder: { zh: '如：中心花园', en: 'For example: the central garden' },
    capacity: { zh: '名额', en: 'Capacity' },
    capacityPlaceholder: { zh: '不填则不限人数', en: 'Leave empty for no limit' },
  },
} satisfies Messages;
