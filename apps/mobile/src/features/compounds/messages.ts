import type { Messages } from '../../i18n/messages';

export const compoundMessages = {
  title: { zh: '绑定小区', en: 'Find your compound' },
  subtitle: {
    zh: '选择您住的小区，物业审核后即可开门',
    en: 'Apply once, then open doors with your phone',
  },
  search: { zh: '搜索小区名称或地址', en: 'Search by name or street' },
  empty: {
    title: { zh: '没有找到这个小区', en: 'No compound found' },
    message: {
      zh: '换个关键词，或问物业是否已开通',
      en: 'Try part of its name, or ask your property office whether it uses Homeward.',
    },
  },
} satisfies Messages;
