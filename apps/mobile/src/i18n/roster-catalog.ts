import { compoundSettingsMessages } from '../features/compound-settings/messages';
import { rosterMessages } from '../features/roster/messages';

export const ROSTER_CATALOG = {
  compoundSettings: compoundSettingsMessages,
  roster: rosterMessages,
};

export const rosterErrorMessages = {
  addressAlreadyExists: {
    zh: '名册里已有这个名称或房号，请换一个。',
    en: 'The roster already has this name or room number. Choose another.',
  },
  addressInUse: {
    zh: '这里有过住户、申请或账单，不能删除。如果填错了，可以直接修改。',
    en: 'It has had residents, applications or bills, so it can’t be deleted. You can still edit it.',
  },
};

export const rosterValidationMessages = {
  invalidFloorArea: { zh: '请输入平方米数，如 89.5', en: 'Enter square meters, such as 89.5' },
  invalidAccountNumber: { zh: '请输入 8 到 32 位数字', en: 'Enter 8 to 32 digits' },
  invalidAddressName: {
    zh: '请输入 20 字以内的编号或名称',
    en: 'Enter a number or a name of up to 20 characters',
  },
};
