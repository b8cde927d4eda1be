import type { Messages } from '../../i18n/messages';

export const phoneMessages = {
  title: { zh: '便民电话', en: 'Phones' },
  propertyOffice: { zh: '物业服务中心', en: 'Property office' },
  emergency: {
    police: { zh: '公安', en: 'Police' },
    fire: { zh: '火警', en: 'Fire' },
    ambulance: { zh: '急救', en: 'Medical' },
  },
  categories: {
    property: { zh: '物业服务', en: 'Property' },
    utilities: { zh: '水电燃气', en: 'Utilities' },
    community: { zh: '社区医疗', en: 'Community and health' },
    services: { zh: '生活服务', en: 'Everyday services' },
  },
  empty: {
    title: { zh: '还没有其他电话', en: 'No other numbers yet' },
    message: {
      zh: '物业添加的常用电话会出现在这里。',
      en: 'Numbers that the property office adds appear here.',
    },
  },
  staffHint: {
    zh: '住户始终能看到物业电话和 110、119、120，无需添加。',
    en: 'Residents always see the property office, 110, 119 and 120.',
  },
  form: {
    create: { zh: '添加电话', en: 'Add number' },
    edit: { zh: '编辑电话', en: 'Edit number' },
    category: { zh: '分类', en: 'Category' },
    label: { zh: '名称', en: 'Name' },
    labelPlaceholder: { zh: '如：24 小时维修值班', en: 'For example: 24-hour maintenance' },
    number: { zh: '电话号码', en: 'Number' },
    deleteTitle: { zh: '删除“{{label}}”？', en: 'Delete “{{label}}”?' },
    deleteMessage: {
      zh: '住户将看不到这个电话。',
      en: 'Residents will no longer see this number.',
    },
  },
} satisfies Messages;
