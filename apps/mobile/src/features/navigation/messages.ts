import type { Messages } from '../../i18n/messages';

export const navigationMessages = {
  tabs: {
    index: { zh: '首页', en: 'Home' },
    doors: { zh: '开门', en: 'Doors' },
    community: { zh: '社区', en: 'Community' },
    console: { zh: '工作台', en: 'Console' },
    scan: { zh: '扫码', en: 'Scan' },
    'staff-map': { zh: '地图', en: 'Map' },
    me: { zh: '我的', en: 'Me' },
  },
  crash: {
    title: { zh: '页面出了点问题', en: 'Something went wrong' },
    message: {
      zh: '请重试。如果仍然打不开，请重新启动应用。',
      en: 'Try again. If that doesn’t help, restart the app.',
    },
  },
} satisfies Messages;
