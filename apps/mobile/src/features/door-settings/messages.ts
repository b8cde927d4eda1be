import type { Messages } from '../../i18n/messages';

export const doorSettingsMessages = {
  title: { zh: '门禁设置', en: 'Door settings' },
  add: { zh: '添加门禁', en: 'Add a door' },
  edit: { zh: '编辑门禁', en: 'Edit door' },
  added: { zh: '已添加{{name}}', en: 'Added {{name}}' },
  empty: {
    title: { zh: '还没有门禁', en: 'No doors yet' },
    message: {
      zh: '准备好控制器的 IP 地址和密码，从小区大门开始添加。',
      en: 'Have each controller’s IP address and password ready, and start with the main gate.',
    },
  },

  noUnits: { zh: '未分配单元', en: 'No units' },
  wrongPassword: { zh: '密码错误', en: 'Wrong password' },
  groups: {
    basics: { zh: '基本信息', en: 'About the door' },
    connection: { zh: '设备连接', en: 'Connection' },
    access: { zh: '通行权限', en: 'Access' },
  },
  name: { zh: '名称', en: 'Name' },
  namePlaceholder: { zh: '如：南门、6栋2单元门', en: 'For example, South gate' },
  kind: { zh: '类型', en: 'Type' },
  kinds: {
    gate: { zh: '小区大门', en: 'Gate' },
    door: { zh: '楼栋门', en: 'Building door' },
    vehicleGate: { zh: '车行道闸', en: 'Vehicle gate' },
  },
  driver: { zh: '控制器', en: 'Controller' },
  drivers: {
    httpRelay: { zh: '网络继电器', en: 'HTTP relay' },
    weigeng: { zh: '微耕', en: 'Weigeng' },
    hikvision: { zh: '海康威视', en: 'Hikvision' },
    dahua: { zh: '大华', en: 'Dahua' },
  },
  deviceKind: { zh: '设备种类', en: 'Kind of device' },
  deviceKinds: {
    doorController: { zh: '门禁主机', en: 'Door controller' },
    barrier: { zh: '道闸', en: 'Barrier' },
    faceTerminal: { zh: '人脸终端', en: 'Face terminal' },
  },
  takeover: {
    title: {
      zh: '系统将接管终端的人员名单',
      en: 'The server takes over this terminal’s user list',
    },
    message: {
      zh: '保存后，终端上原有的人员和人脸会被全部删除。如有需要，请先导出。',
      en: 'Saving deletes every user and face already on it. Export any that you need first.',
    },
  },
  host: { zh: 'IP 地址', en: 'IP address' },
  port: { zh: '端口', en: 'Port' },
  preset: { zh: '继电器型号', en: 'Relay model' },
  pathTemplate: { zh: '开门路径', en: 'Open path' },
  pathHint: {
    zh: '其他型号请按说明书填写，须能自动复位。',
    en: 'For another model, enter a path from its manual that releases by itself.',
  },
  serialNumber: { zh: '序列号', en: 'Serial number' },
  channel: { zh: '门号', en: 'Door number' },
  channelHint: {
    zh: '门锁接在控制器的第几路。',
    en: 'The controller’s output that this lock is wired to.',
  },
  username: { zh: '设备用户名', en: 'Device user' },
  optionalHint: {
    zh: '继电器未设密码时可不填。',
    en: 'Leave it empty if the relay has no password.',
  },
  password: { zh: '设备密码', en: 'Device password' },
  passwordHint: {
    zh: '加密保存，不再显示。更换地址后需重新输入。',
    en: 'Stored encrypted and never shown. A new address needs it again.',
  },
  keepPasswordHint: { zh: '已保存，不填则保持不变。', en: 'Leave it empty to keep the saved one.' },
  test: { zh: '测试连接（不开门）', en: 'Test without opening' },
  testPassed: { zh: '连接成功', en: 'Connected' },
  testFailed: { zh: '连接失败', en: 'Not connected' },
  health: {
    accepted: { zh: '设备已正常应答。', en: 'The device answered correctly.' },
    reachable: {
      zh: '继电器在线。路径和密码需保存后开一次门来确认。',
      en: 'The relay is reachable. After saving, open the door once to check the path and password.',
    },
    rejected: {
      zh: '设备拒绝了请求，请检查控制器品牌和该用户的权限。',
      en: 'The device refused the request. Check the controller’s make and the user’s rights.',
    },
    unsupported: {
      zh: '设备不支持该请求，请检查控制器品牌，并开启 ISAPI 或 CGI。',
      en: 'The device doesn’t support the request. Check its make, and turn on ISAPI or CGI.',
    },
    authenticationFailed: {
      zh: '用户名或密码不正确。多次输错设备会锁定，请核对后再试。',
      en: 'The user or password is wrong. Check it first: devices lock after a few tries.',
    },
    unreachable: {
      zh: '找不到设备，请检查电源、网线、IP 地址和端口。',
      en: 'Nothing answers there. Check the power, cable, IP address and port.',
    },
    timeout: {
      zh: '设备没有及时应答，请检查网络；微耕还需核对序列号。',
      en: 'The device didn’t answer in time. Check the network, and a Weigeng’s serial number.',
    },
  },
  units: { zh: '可通行的单元', en: 'Units that can open it' },
  unitsHint: {
    zh: '对这些单元的现有住户和新住户立即生效。',
    en: 'Applies at once to their current and future residents.',
  },
  grantToStaff: { zh: '所有员工可通行', en: 'Give it to all staff' },
  addAnother: { zh: '保存后继续添加', en: 'Add another after saving' },
  addAnotherHint: { zh: '沿用控制器设置', en: 'Keeps the controller settings' },
  remove: {
    title: { zh: '删除{{name}}？', en: 'Delete {{name}}?' },
    message: {
      zh: '所有人都将无法再开这道门，门口机随之停用。开门记录会保留。',
      en: 'Nobody can open it any more, and its gate units are revoked. Its history is kept.',
    },
  },
  abandonFaces: {
    title: { zh: '原终端上仍有人脸', en: 'Faces remain on the old terminal' },
    confirm: { zh: '继续，我会重置终端', en: 'Continue, I’ll reset it' },
  },
} satisfies Messages;
