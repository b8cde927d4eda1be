import { auditLogMessages } from '../features/audit-entries/messages';
import { defaultDoorMessages } from '../features/door-settings/default-door-messages';
import { doorSettingsMessages } from '../features/door-settings/messages';
import { mapEditorMessages } from '../features/map-editor/messages';
import { overviewMessages } from '../features/overview/messages';
import { staffMessages } from '../features/staff/messages';

export const SITE_CATALOG = {
  auditLog: auditLogMessages,
  defaultDoors: defaultDoorMessages,
  doorSettings: doorSettingsMessages,
  mapEditor: mapEditorMessages,
  overview: overviewMessages,
  staff: staffMessages,
};

export const siteErrorMessages = {
  devicePasswordRequired: {
    zh: '设备地址已变更，请重新输入设备密码。',
    en: 'The device’s address has changed. Enter its password again.',
  },
  doorNameTaken: {
    zh: '已有同名的门，请换一个名称。',
    en: 'Another door has this name. Choose a different one.',
  },
  terminalAlreadyUsed: {
    zh: '这台人脸终端已用于另一道门，请核对 IP 地址。',
    en: 'Another door already uses this face terminal. Check the IP address.',
  },
  facesLeftOnTerminal: {
    zh: '未能删除原终端上的住户人脸。请接通原终端后重试；如仍要继续，务必将它恢复出厂设置。',
    en: 'Residents’ faces couldn’t be deleted from the old terminal. Reconnect it and try again, or continue and reset it to factory settings yourself.',
  },
  alreadyStaff: {
    zh: '该手机号已是本小区员工，请在列表中修改。',
    en: 'This number is already on the staff. Edit it in the list.',
  },
  lastAdmin: {
    zh: '小区至少需要一名管理员，请先将另一位员工设为管理员。',
    en: 'The compound needs an admin. Make someone else an admin first.',
  },
};

export const siteValidationMessages = {
  invalidIpAddress: {
    zh: '请输入 IP 地址，如 10.20.0.15',
    en: 'Enter an IP address, such as 10.20.0.15',
  },
  invalidPort: { zh: '端口应为 1 至 65535', en: 'Enter a port from 1 to 65535' },
  invalidChannel: {
    zh: '门号从 1 开始，微耕最大为 4',
    en: 'Door numbers start at 1. Weigeng has at most 4.',
  },
  invalidSerialNumber: {
    zh: '请输入标签上的 9 位序列号',
    en: 'Enter the nine digits on the label',
  },
  invalidPathTemplate: {
    zh: '路径以 / 开头，不能含空格或中文',
    en: 'Start with / and use only ASCII, without spaces',
  },
  passwordInPath: {
    zh: '请在路径中写 {password}，并把密码填在下方',
    en: 'Write {password} in the path, and enter the password below',
  },
  fenceTooSmall: {
    zh: '围栏至少需要 3 个拐点，并围出一片区域',
    en: 'The fence needs at least 3 corners that enclose an area',
  },
  fenceTooDetailed: { zh: '围栏最多 200 个拐点', en: 'The fence can have at most 200 corners' },
  fenceCrossesItself: {
    zh: '围栏不能交叉，请撤销或拖动拐点',
    en: 'The fence crosses itself. Undo, or drag a corner.',
  },
  invalidTileUrl: {
    zh: '请输入含 {z}、{x}、{y} 的 https 地址',
    en: 'Enter an https address with {z}, {x} and {y}',
  },
  invalidCoordinates: {
    zh: '请先填经度再填纬度，如 120.10, 30.28',
    en: 'Enter longitude, then latitude, such as 120.10, 30.28',
  },
};
