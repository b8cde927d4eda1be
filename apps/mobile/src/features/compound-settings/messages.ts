import type { Messages } from '../../i18n/messages';

export const compoundSettingsMessages = {
  title: { zh: '小区设置', en: 'Compound settings' },
  name: { zh: '小区名称', en: 'Compound name' },
  streetAddress: { zh: '地址', en: 'Address' },
  propertyPhone: { zh: '物业电话', en: 'Property phone' },
  propertyPhoneHint: {
    zh: '住户打不开门或等待审核时，会拨打这个号码。',
    en: 'Residents call it when a door fails or an application waits.',
  },
  timeZone: { zh: '时区', en: 'Time zone' },
  timeZones: {
    beijing: { zh: '北京时间', en: 'Beijing time' },
    urumqi: { zh: '乌鲁木齐时间', en: 'Ürümqi time' },
  },
  timeZoneWarning: {
    zh: '租期、健康码和名单的起止日期不变，改按新时区的零点计算。已发出的访客通行证不受影响。',
    en: 'Leases, health codes and list entries keep their dates, and end at midnight in the new zone. Visitor passes aren’t affected.',
  },
  payments: { zh: '收款', en: 'Payments' },
  acceptsTransfers: { zh: '接受银行转账', en: 'Accept bank transfers' },
  acceptsTransfersHint: {
    zh: '住户缴费时会看到收款账户',
    en: 'Residents see the account when they pay',
  },
  accountName: { zh: '户名', en: 'Account name' },
  bankName: { zh: '开户行', en: 'Bank and branch' },
  accountNumber: { zh: '账号', en: 'Account number' },
  access: { zh: '门禁', en: 'Access' },
  requiresFace: { zh: '申请时采集人脸', en: 'Ask applicants for a face photo' },
  requiresFaceHint: { zh: '住户也可以选择现场核验', en: 'They can be verified in person instead' },
  usesHealthCodes: { zh: '健康码开门', en: 'Entry by health code' },
  usesHealthCodesHint: {
    zh: '状态由物业登记，绿码可以开门',
    en: 'Staff set the status, and green opens',
  },
  snapshotMatching: { zh: '门口抓拍比对', en: 'Gate snapshot matching' },
  snapshotMatchingHint: {
    zh: '疑似黑名单人员时提醒保安',
    en: 'Alerts guards to people on the block list',
  },
  deviceSubnets: { zh: '设备网段', en: 'Device networks' },
  deviceSubnetsHint: {
    zh: '门禁和摄像头须在这些网段内。如需调整，请联系服务器运维人员。',
    en: 'Doors and cameras must be in these networks. Your server’s operator can change them.',
  },
  setup: {
    section: { zh: '开通', en: 'Set-up' },
    title: { zh: '开通小区', en: 'Set up your compound' },
    remaining_one: {
      zh: '还差 {{count}} 步，就可以通知住户使用了',
      en: '{{count}} step left before you invite residents',
    },
    remaining_other: {
      zh: '还差 {{count}} 步，就可以通知住户使用了',
      en: '{{count}} steps left before you invite residents',
    },
    next: { zh: '下一步', en: 'Next' },
    done: { zh: '已完成', en: 'Done' },
    optional: { zh: '按需开通', en: 'If you need them' },
    steps: {
      roster: {
        title: { zh: '导入房屋名册', en: 'Import the roster' },
        hint: { zh: '楼栋、房号、面积和业主', en: 'Homes, areas and owners' },
      },
      doors: {
        title: { zh: '添加门禁', en: 'Add doors' },
        hint: { zh: '接入大门和单元门', en: 'Connect gates and lobby doors' },
      },
      defaultDoors: {
        title: { zh: '分配默认门禁', en: 'Choose default doors' },
        hint: { zh: '每个单元至少一扇门', en: 'At least one for every unit' },
      },
      map: {
        title: { zh: '绘制小区地图', en: 'Draw the map' },
        hint: { zh: '报警时能看到住户的位置', en: 'Shows guards where an alarm is' },
      },
      staff: {
        title: { zh: '添加员工', en: 'Add staff' },
        hint: { zh: '保安、客服和财务', en: 'Guards, service and finance' },
      },
      bankAccount: {
        title: { zh: '填写收款账户', en: 'Add a bank account' },
        hint: { zh: '住户可以转账缴费', en: 'Lets residents pay by transfer' },
      },
      gateUnits: {
        title: { zh: '配对门口机', en: 'Pair gate units' },
        hint: { zh: '扫码、密码和可视对讲', en: 'For codes, cards and video calls' },
      },
    },
  },
} satisfies Messages;
