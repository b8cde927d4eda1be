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
    tools: { zh: '更多', en: 'More' },
  },
  toolGroups: {
    security: { zh: '门禁安防', en: 'Security' },
    service: { zh: '住户服务', en: 'Resident services' },
    finance: { zh: '财务', en: 'Finance' },
    administration: { zh: '小区管理', en: 'Administration' },
  },
} satisfies Messages;
