import type { Messages } from '../../i18n/messages';

export const doorMessages = {
  online: { zh: '在线', en: 'Online' },
  offline: { zh: '离线', en: 'Offline' },
  offlineSince: { zh: '{{time}} 起离线', en: 'Offline since {{time}}' },
  lastOpened: { zh: '上次开门 {{time}}', en: 'Last opened {{time}}' },
  pedestrianSection: { zh: '人行门', en: 'Doors' },
  vehicleSection: { zh: '车行道闸', en: 'Vehicle gates' },
  empty: {
    title: { zh: '还没有可开的门', en: 'No doors yet' },
    message: { zh: '请联系物业为您开通门禁。', en: 'Ask the property office to give you access.' },
  },
} satisfies Messages;
