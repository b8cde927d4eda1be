import type { Messages } from '../../i18n/messages';

export const mapMessages = {
  title: { zh: '小区地图', en: 'Map' },
  ownPosition: { zh: '我的位置', en: 'My location' },
  showCompound: { zh: '查看整个小区', en: 'Show the whole compound' },
  locating: { zh: '正在定位', en: 'Finding your location' },
  permissionReason: {
    zh: '用于在地图上显示您的位置，报警时也能让保安更快找到您。只有报警时才会发送位置。',
    en: 'It shows you on the map, and helps guards find you. It leaves your phone only with an alarm.',
  },
  enableLocation: { zh: '开启', en: 'Turn on' },
  openSettings: { zh: '去设置', en: 'Settings' },
  notNow: { zh: '暂不开启', en: 'Not now' },
  notDrawn: { zh: '物业还没有绘制小区地图', en: 'This compound has no map yet' },
  draw: { zh: '去绘制', en: 'Draw it' },
  loadFailed: { zh: '地图加载失败', en: 'The map didn’t load' },
  listInstead: { zh: '正在处理的报警会列在下方。', en: 'Active alarms are listed below.' },
} satisfies Messages;
