import type { Messages } from '../../i18n/messages';

export const defaultDoorMessages = {
  title: { zh: '单元门禁', en: 'Default doors' },
  intro: {
    zh: '住户通过审核后，自动获得所在单元的门禁。',
    en: 'Approved residents get their unit’s doors.',
  },
  noDoors: { zh: '没有门禁', en: 'No doors' },
  noUnits: {
    title: { zh: '还没有单元', en: 'No units yet' },
    message: {
      zh: '导入房屋名册后，即可为各单元分配门禁。',
      en: 'Import the roster, then give each unit its doors.',
    },
  },
  changeMany: { zh: '批量设置', en: 'Change many units' },
  action: { zh: '操作', en: 'Change' },
  actions: {
    grant: { zh: '开通', en: 'Give doors' },
    revoke: { zh: '收回', en: 'Take doors away' },
  },
  units: { zh: '单元', en: 'Units' },
  allUnits: { zh: '全部单元', en: 'All units' },
  chooseUnits: { zh: '按单元选择', en: 'Choose single units' },
  selectedCount: {
    zh: '已选 {{selectedCount}} / {{unitCount}} 个单元',
    en: '{{selectedCount}} of {{unitCount}} units selected',
  },
  hint: {
    zh: '现有住户的门禁也会立即随之变更。',
    en: 'Current residents gain or lose these doors at once.',
  },
} satisfies Messages;
