import type { Messages } from '../../i18n/messages';

export const homeMessages = {
  favoriteDoor: {
    title: { zh: '常用的门', en: 'Favorite door' },
    message: {
      zh: '选一扇门放在首页，打开应用就能一键开门。',
      en: 'It stays on Home, one tap away.',
    },
    change: { zh: '{{doorName}}，更换常用的门', en: '{{doorName}}, change favorite door' },
    neverOpened: { zh: '轻点按钮即可开门', en: 'Tap to open' },
  },
  callProperty: { zh: '找物业', en: 'Call office' },
  more: { zh: '更多', en: 'More' },
  standardText: { zh: '标准版', en: 'Standard text' },
} satisfies Messages;
