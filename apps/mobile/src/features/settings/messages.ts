import type { Messages } from '../../i18n/messages';

export const settingsMessages = {
  title: { zh: '设置', en: 'Settings' },
  accountSection: { zh: '账号与安全', en: 'Account and security' },
  safetySection: { zh: '安全与关爱', en: 'Safety and care' },
  generalSection: { zh: '通用', en: 'General' },
  largeText: { zh: '长辈版', en: 'Large text' },
  largeTextHint: { zh: '字更大，按钮更好按', en: 'Bigger words and buttons' },
  language: { zh: '语言', en: 'Language' },
  languages: {
    system: { zh: '跟随手机', en: 'Same as phone' },
    zh: { zh: '简体中文', en: '简体中文' },
    en: { zh: 'English', en: 'English' },
  },
} satisfies Messages;
