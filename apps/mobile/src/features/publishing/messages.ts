import type { Messages } from '../../i18n/messages';

export const publishingMessages = {
  publish: { zh: '发布', en: 'Publish' },
  published: { zh: '已发布', en: 'Published' },
  titleField: { zh: '标题', en: 'Title' },
  titlePlaceholder: { zh: '用一句话说明主题', en: 'Say what it’s about in one line' },
  bodyField: { zh: '正文', en: 'Text' },
  bodyPlaceholder: {
    zh: '写清楚时间、地点和住户需要做的事',
    en: 'Say when, where and what residents need to do',
  },
  preview: { zh: '预览', en: 'Preview' },
  previewTitle: { zh: '住户会看到', en: 'What residents will see' },
  withdraw: { zh: '撤回', en: 'Withdraw' },
  withdrawTitle: { zh: '确定撤回？', en: 'Withdraw it?' },
  withdrawn: { zh: '已撤回', en: 'Withdrawn' },
  withdrawnHint: {
    zh: '住户已看不到这条内容，仅供物业留存。',
    en: 'Residents no longer see it. It stays here for your records.',
  },
} satisfies Messages;
