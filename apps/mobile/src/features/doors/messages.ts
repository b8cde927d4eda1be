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
    staffMessage: { zh: '请联系小区管理员为您开通门禁。', en: 'Ask an admin to give you access.' },
    adminMessage: {
      zh: '添加门禁并授权给员工后，就能在这里使用。',
      en: 'Add a door and give staff access to use it here.',
    },
  },
} satisfies Messages;
