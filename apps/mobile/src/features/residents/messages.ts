import type { Messages } from '../../i18n/messages';

export const residentMessages = {
  search: { zh: '搜索姓名、房号或手机号', en: 'Name, room or phone number' },
  title: { zh: '住户详情', en: 'Resident' },
  editTitle: { zh: '编辑权限', en: 'Edit access' },
  ownerDoorsHint: {
    zh: '家人和租客只能开业主能开的门。',
    en: 'Family and tenants can have only the owner’s doors.',
  },
  memberDoorsHint: {
    zh: '取消一扇门后，这位业主的家人和租客也不能再开。',
    en: 'Removing a door also removes it for this owner’s family and tenants.',
  },
  empty: {
    title: { zh: '还没有住户', en: 'No residents yet' },
    message: {
      zh: '通过审核的住户会出现在这里。',
      en: 'Residents appear here once you approve them.',
    },
    action: { zh: '去审核', en: 'Go to approvals' },
  },
  noMatch: {
    title: { zh: '没有找到住户', en: 'No one matches' },
    message: {
      zh: '可以搜索姓名、6-2-1203 这样的地址，或手机号后四位。',
      en: 'Try a name, an address such as 6-2-1203, or the last four digits of a number.',
    },
  },
} satisfies Messages;
