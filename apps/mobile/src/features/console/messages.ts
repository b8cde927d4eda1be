import type { Messages } from '../../i18n/messages';

export const consoleMessages = {
  title: { zh: '物业工作台', en: 'Staff Console' },
  doorsOnline: {
    zh: '门禁在线 {{onlineCount}}/{{doorCount}}',
    en: '{{onlineCount}} of {{doorCount}} doors online',
  },
  sections: {
    approvals: { zh: '审核', en: 'Approvals' },
    residents: { zh: '住户', en: 'Residents' },
    doors: { zh: '门禁', en: 'Doors' },
  },
} satisfies Messages;
