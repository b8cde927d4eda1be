import type { Messages } from '../../i18n/messages';
import { auditActionMessages } from './action-messages';

export const auditLogMessages = {
  title: { zh: '操作日志', en: 'Audit log' },
  actions: auditActionMessages,
  unknownAction: {
    zh: '{{actor}}进行了一项操作，更新应用后可查看',
    en: '{{actor}} made a change. Update the app to see it.',
  },
  deletedActor: { zh: '已注销的员工', en: 'A former staff member' },
  category: { zh: '类别', en: 'Category' },
  categories: {
    residents: { zh: '住户', en: 'Residents' },
    credentials: { zh: '卡片、人脸与名单', en: 'Cards, faces and lists' },
    viewing: { zh: '查看监控与照片', en: 'Camera and photo views' },
    devices: { zh: '门禁与设备', en: 'Doors and devices' },
    money: { zh: '财务与商城', en: 'Money and shop' },
    administration: { zh: '员工与设置', en: 'Staff and settings' },
  },
  actor: { zh: '操作人', en: 'Person' },
  date: { zh: '日期', en: 'Date' },
  clearFilters: { zh: '清除筛选', en: 'Clear filters' },
  empty: {
    title: { zh: '还没有操作记录', en: 'Nothing recorded yet' },
    message: {
      zh: '员工变更权限、处理款项或查看监控后，会记录在这里。',
      en: 'Changes to access and money, and camera views, appear here.',
    },
  },
  noMatch: {
    title: { zh: '没有符合条件的记录', en: 'No matching entries' },
    message: { zh: '试试其他类别、操作人或日期。', en: 'Try another category, person or date.' },
  },
} satisfies Messages;
