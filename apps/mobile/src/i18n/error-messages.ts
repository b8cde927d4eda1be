import type { Localized } from '@homeward/contracts/common';
import type { ClientErrorCode } from '../api/api-error';

export const errorMessages: Record<ClientErrorCode, Localized> = {
  noResponse: {
    zh: '连不上服务器，请检查网络后重试。',
    en: 'No connection. Check your network and try again.',
  },
  invalidRequest: {
    zh: '填写的内容有误，请检查后重试。',
    en: 'Something in the form isn’t right. Check it and try again.',
  },
  unauthenticated: {
    zh: '登录已失效，请重新登录。',
    en: 'You’ve been signed out. Please sign in again.',
  },
  forbidden: {
    zh: '您没有这项权限，如有需要请联系物业。',
    en: 'You don’t have access to this. Ask the property office if you need it.',
  },
  notFound: { zh: '内容可能已被处理或删除。', en: 'It may have been handled or removed.' },
  payloadTooLarge: {
    zh: '内容太大，请精简后重试。',
    en: 'That’s too large to send. Try something smaller.',
  },
  tooManyRequests: {
    zh: '操作太频繁，请稍后再试。',
    en: 'Too many tries. Wait a moment and try again.',
  },
  internalError: {
    zh: '服务暂时不可用，请稍后重试。',
    en: 'Something went wrong on our side. Try again in a moment.',
  },

  verificationCodeInvalid: {
    zh: '验证码不正确或已失效，请核对或重新获取。',
    en: 'That code is wrong or has expired. Check it, or get a new one.',
  },
  resendTooSoon: {
    zh: '验证码刚刚已发送，请 1 分钟后再试。',
    en: 'We just sent a code. You can ask for another in a minute.',
  },
  dailyCodeLimitReached: {
    zh: '今天获取验证码的次数已用完，请明天再试。',
    en: 'You’ve asked for too many codes today. Try again tomorrow.',
  },
  emailUnavailable: {
    zh: '验证码发送失败，请稍后重试。',
    en: 'We couldn’t send the code. Try again in a moment.',
  },

  photoInvalid: {
    zh: '这张照片无法使用，请换一张。',
    en: 'We can’t use that photo. Try another one.',
  },
  photoTooLarge: { zh: '照片太大，请换一张。', en: 'That photo is too large. Try another one.' },

  faceVerificationRequired: {
    zh: '请拍摄人脸照片，或选择到物业现场核验。',
    en: 'Take a face photo, or choose to be verified in person.',
  },
  endDateRequired: { zh: '请为租客设置到期日。', en: 'Set an end date for the tenant.' },
  bindingAlreadyExists: {
    zh: '这套房屋已经绑定或正在审核，无需重复添加。',
    en: 'This home is already linked, or waiting for approval.',
  },
  bindingStatusChanged: {
    zh: '这条记录刚被其他人处理过，请返回查看最新状态。',
    en: 'Someone else just changed this. Go back to see the latest.',
  },
  tooManyApplications: {
    zh: '今天提交的申请太多了，请明天再试。',
    en: 'You’ve sent too many applications today. Try again tomorrow.',
  },
  permissionsSetByOwner: {
    zh: '这套房屋已有业主，权限由业主设置。',
    en: 'This home has an owner, who sets these permissions.',
  },

  addressOutsideDeviceSubnets: {
    zh: '设备地址不在本小区的设备网段内。',
    en: 'That address is outside this compound’s device network.',
  },

  requestIdReused: { zh: '请再试一次。', en: 'Please try again.' },
  unknownCredential: {
    zh: '没有这个小区的通行权限。',
    en: 'You’re not allowed to open doors in this compound.',
  },
  bindingNotApproved: {
    zh: '物业审核通过后才能开门。',
    en: 'You can open doors once the property office approves you.',
  },
  bindingSuspended: { zh: '您的门禁权限已暂停。', en: 'Your access is paused.' },
  bindingExpired: { zh: '您的门禁权限已到期。', en: 'Your access has ended.' },
  doorNotGranted: { zh: '您没有这扇门的权限。', en: 'You’re not allowed to open this door.' },
  doorOffline: { zh: '门禁设备已离线。', en: 'The door is offline.' },
  personBlocked: {
    zh: '您的通行权限已被限制，请联系物业。',
    en: 'Your access is restricted. Please contact the property office.',
  },

  passPeriodInvalid: {
    zh: '结束时间不能早于现在，开始时间须在 30 天以内。',
    en: 'A pass must end in the future, and start within 30 days.',
  },
  tooManyPasses: {
    zh: '生效中的通行证已有 20 张，请先撤销一些。',
    en: 'You have 20 active passes. Revoke one first.',
  },
  tooManyMembers: {
    zh: '一套房屋最多 20 人，请先移除不再居住的成员。',
    en: 'A home can have 20 people. Remove someone first.',
  },
  suspendedByStaff: {
    zh: '这位成员是由物业暂停的，请联系物业处理。',
    en: 'The property office paused this member. Please contact them.',
  },
  cardAlreadyEnrolled: {
    zh: '这张卡已经登记过，请先在原持卡人名下移除。',
    en: 'This card is already in use. Remove it from its holder first.',
  },
  cardBlocked: { zh: '这张卡在黑名单中，不能登记。', en: 'This card is on the block list.' },
  pairingCodeInvalid: {
    zh: '配对码不正确或已失效。',
    en: 'That pairing code is wrong or has expired.',
  },

  callEnded: {
    zh: '通话已结束，或已由其他人接听。',
    en: 'The call has ended, or someone else answered it.',
  },
  cameraGatewayNotConfigured: {
    zh: '服务器还没有配置视频网关',
    en: 'Video isn’t set up on the server',
  },
  cameraGatewayUnavailable: {
    zh: '视频网关暂时不可用，请稍后重试。',
    en: 'The video service isn’t answering. Try again in a moment.',
  },
  alarmAlreadyAccepted: { zh: '同事已先一步接警。', en: 'A colleague accepted this alarm first.' },
  alarmStillOpen: {
    zh: '您的报警还在处理中，请等物业处理完再注销账号。',
    en: 'Staff are still handling your alarm. You can delete your account once they close it.',
  },
  alarmClosed: { zh: '这起报警已经结束。', en: 'This alarm has already been closed.' },
  careConsentRequired: { zh: '请先同意开通特别关爱。', en: 'Turn on special care first.' },
  welfareCheckClosed: {
    zh: '同事已经记录了这次探访。',
    en: 'A colleague has already recorded this visit.',
  },
  alreadySubmitted: {
    zh: '修改前的内容已提交成功。请返回列表打开它，再补充刚才的改动。',
    en: 'Your earlier version did arrive. Open it from the list to add these changes.',
  },
  ticketStatusChanged: {
    zh: '这条工单的状态刚有变化，请查看最新进展。',
    en: 'This ticket’s status just changed. Check the latest progress.',
  },
  eventFull: {
    zh: '名额刚刚报满，有人退出后可以再报名。',
    en: 'The last spot was just taken. You can join if someone leaves.',
  },
  eventEnded: { zh: '活动已经结束了。', en: 'This event has ended.' },
  capacityBelowAttendeeCount: {
    zh: '名额不能少于已报名的人数。',
    en: 'Capacity can’t be lower than the number who have joined.',
  },
  lastAdminAccount: {
    zh: '您是小区唯一的管理员。请先添加另一位管理员，再注销账号。',
    en: 'You’re a compound’s only admin. Add another admin before you delete your account.',
  },
  faceNotFound: {
    zh: '照片里没有找到人脸，请在光线充足处露出五官再拍一张。',
    en: 'We found no face in the photo. Try one in good light, with the whole face uncovered.',
  },
  multipleFaces: {
    zh: '照片里不止一个人，请拍一张单人照。',
    en: 'The photo shows more than one face. Try one with a single person.',
  },
  faceTooSmall: {
    zh: '人脸太小了，请靠近一些重拍。',
    en: 'Your face is too small in the photo. Move closer and retake it.',
  },
  faceTooDark: {
    zh: '光线太暗了，请面向光源重拍。',
    en: 'The photo is too dark. Face a window or a lamp and retake it.',
  },
  faceTilted: {
    zh: '头有些歪，请摆正后重拍。',
    en: 'Your head is tilted. Hold it upright and retake the photo.',
  },
  faceCheckUnavailable: {
    zh: '暂时无法检测照片，请稍后再提交。',
    en: 'We can’t check the photo right now. Send it again in a moment.',
  },
  faceAlertAlreadyReviewed: {
    zh: '同事已经核对过这条预警。',
    en: 'A colleague has already reviewed this alert.',
  },
  bankAccountMissing: {
    zh: '物业还没有设置收款账户，请到物业前台缴费。',
    en: 'The property office has no bank account set up yet. Please pay at the office.',
  },
  paymentGatewayUnavailable: {
    zh: '支付服务暂时连不上，没有扣款，请稍后重试。',
    en: 'We can’t reach the payment service. You weren’t charged. Try again in a moment.',
  },
  billClosed: { zh: '这笔账单已经缴清或作废。', en: 'This bill is already paid or void.' },
  billPartlyPaid: {
    zh: '这笔账单还有已收的款项，需要物业先退款。',
    en: 'Part of this bill is paid. The office must refund that first.',
  },
  amountExceedsDue: {
    zh: '金额超过了待缴金额，可能刚有款项到账。',
    en: 'That’s more than is due. A payment may have just arrived.',
  },
  feeOutOfRange: {
    zh: '算出的金额过大或过小，请检查单价和房屋面积。',
    en: 'A fee comes out too large or too small. Check the rate and the floor areas.',
  },
  residenceUnknown: {
    zh: '没有找到对应的房屋，请检查楼栋和房号。',
    en: 'No home matches. Check the building and room.',
  },
  nothingToIssue: {
    zh: '所选房屋已有这笔账单或缺少面积，没有可发的账单。',
    en: 'Nothing to issue: these homes already have this bill, or lack a floor area.',
  },
  alreadyRefunded: { zh: '这张收据已经退过款了。', en: 'This receipt was already refunded.' },
  creditChanged: {
    zh: '这笔款项刚被处理过，请返回查看最新状态。',
    en: 'This payment was just handled. Go back to see where it stands.',
  },
  spreadsheetTooLarge: {
    zh: '文件太大，请拆成不超过 20 MB、50,000 行的文件。',
    en: 'That file is too large. Split it into files of up to 20 MB and 50,000 rows.',
  },
  exportTooLarge: {
    zh: '超过 50,000 行，请缩短日期范围。',
    en: 'That’s over 50,000 rows. Choose a shorter period.',
  },
  productUnavailable: { zh: '这件商品已下架。', en: 'This product is no longer on sale.' },
  outOfStock: { zh: '库存不够了，请减少数量或改天再来。', en: 'There aren’t that many left.' },
  priceChanged: {
    zh: '价格刚有调整，请核对后重新提交。',
    en: 'The price just changed. Check it and order again.',
  },
  orderStatusChanged: {
    zh: '订单状态已变化，请查看最新状态。',
    en: 'This order has changed. Check where it stands.',
  },
  addressAlreadyExists: {
    zh: '名册里已有这个名称或房号，请换一个。',
    en: 'The roster already has this name or room number. Choose another.',
  },
  addressInUse: {
    zh: '这里有过住户、申请或账单，不能删除。如果填错了，可以直接修改。',
    en: 'It has had residents, applications or bills, so it can’t be deleted. You can still edit it.',
  },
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
