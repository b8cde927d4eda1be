import type { Messages } from '../../i18n/messages';

export const privacyMessages = {
  title: { zh: '隐私政策', en: 'Privacy Policy' },
  summaryTitle: { zh: '只用于小区服务', en: 'Only for running your compound' },
  summary: {
    zh: '您的信息由所在小区的物业处理，保存在物业使用的服务器上。归家没有广告，不出售信息，也不接入第三方统计。',
    en: 'Your property office handles your information, on the server that it uses. Homeward has no ads, sells nothing and includes no third-party analytics.',
  },
  sections: {
    account: {
      title: { zh: '账号信息', en: 'Your account' },
      body: {
        zh: '手机号用于登录；姓名和房号用于物业核对身份；邮箱可以不填，填写后用于接收验证码和提醒。我们还会记录登录设备的型号，方便您发现陌生设备。',
        en: 'Your phone number signs you in. Your name and address let the property office confirm who you are. An email address is optional, and receives codes and alerts. We also record the model of each signed-in device, so that you can spot one that isn’t yours.',
      },
    },
    access: {
      title: { zh: '开门记录', en: 'Door records' },
      body: {
        zh: '每次开门都会记录时间、地点、方式和结果，用于小区安全。只有您本人和有权限的物业人员能查看，业主看不到家人或租客的记录。',
        en: 'For the compound’s safety, each attempt to open a door is recorded with its time, door, method and result. Only you and authorized staff see it. An owner can’t see a family member’s or a tenant’s records.',
      },
    },
    face: {
      title: { zh: '人脸信息', en: 'Your face' },
      body: {
        zh: '人脸照片只在您单独同意后收集（未满 14 周岁需监护人同意），加密保存，物业每次查看都会留下记录。照片会与本小区黑名单比对，审核通过后下发到您可通行的人脸门禁机。您可以不提供，也可以随时撤回，撤回后照片即从服务器和门禁机删除。小区开启抓拍比对时，门口机会显示提示，疑似黑名单人员的抓拍保存 30 天。',
        en: 'We take a face photo only with your separate consent, or a guardian’s for a child under 14. It is stored encrypted, and each time staff view it is logged. It is compared with the compound’s block list and, once approved, copied to the face terminals at your doors. You can decline, or withdraw at any time, and every copy is then deleted. Where gate snapshots are compared with the block list, the gate unit says so, and a possible match is kept for 30 days.',
      },
    },
    bills: {
      title: { zh: '账单与订单', en: 'Bills and orders' },
      body: {
        zh: '房屋账单只有业主、获准缴费的成员和物业财务能看到。您转账后，银行流水中的户名和附言会用于对账。下单时，物业客服能看到您的姓名、房号和电话，用于配送。',
        en: 'A home’s bills are shown to its owners, members who may pay, and finance staff. After a transfer, the name and memo on the bank statement are used to match it. For an order, customer service staff see your name, address and number, to deliver it.',
      },
    },
    tickets: {
      title: { zh: '报修、投诉与活动', en: 'Tickets and events' },
      body: {
        zh: '报修、投诉或报名活动时，物业客服能看到您的姓名、房号和电话；匿名投诉和建议不显示这些信息。上传的照片会去除位置等附加信息，并加密保存。',
        en: 'When you send a ticket or join an event, customer service staff see your name, address and number, unless the ticket is anonymous. Photos are stored encrypted, with their location and other hidden details removed.',
      },
    },
    safety: {
      title: { zh: '报警与特别关爱', en: 'Alarms and special care' },
      body: {
        zh: '只有在报警时才会上传您的位置，物业和您选择的紧急联系人能看到详情，邻居只能看到楼栋。特别关爱需要您同意，关爱备注只有物业能看到。',
        en: 'Your location is uploaded only with an alarm. Staff and your chosen contacts see the details; neighbors see only the building. Special care needs your consent, and its note is shown to staff.',
      },
    },
    video: {
      title: { zh: '门口来电与监控', en: 'Gate calls and cameras' },
      body: {
        zh: '视频通话不录音、不录像。门口机会在呼叫时拍一张照片，只有被呼叫的人能看到。监控画面只有保安能查看，每次查看都有记录。',
        en: 'Calls are not recorded. The gate unit takes one picture of a caller, which only the people who were called can see. Only guards see the cameras, and each view is logged.',
      },
    },
    device: {
      title: { zh: '手机权限', en: 'Phone permissions' },
      body: {
        zh: '只在您用到相关功能时才申请权限，并会先说明用途。拒绝任何权限都不影响一键开门。',
        en: 'We ask for a permission only when you use the feature that needs it, and tell you why first. Opening a door with one tap needs none.',
      },
    },
    rights: {
      title: { zh: '您的权利', en: 'Your rights' },
      body: {
        zh: '您可以在“我的”中查看和修改资料、解除房屋绑定、退出其他设备或注销账号。如需复制信息，或对本政策有疑问，请联系物业。',
        en: 'Under Me, you can see and correct your details, unlink a home, sign out other devices and delete your account. For a copy of your information, or with any question, contact your property office.',
      },
    },
  },
} satisfies Messages;
