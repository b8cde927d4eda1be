import type { Localized, ValidationCode } from '@homeward/contracts/common';

export const validationMessages: Record<ValidationCode, Localized> = {
  required: { zh: '请填写此项', en: 'Please fill this in' },
  selectionRequired: { zh: '请选择一项', en: 'Please choose one' },
  dateRequired: { zh: '请选择日期', en: 'Please choose a date' },
  tooLong: { zh: '内容太长了，请精简一些', en: 'That’s too long. Please shorten it.' },
  invalidCharacters: {
    zh: '含有无法使用的字符，请重新输入',
    en: 'Some characters can’t be used. Please retype it.',
  },
  invalidPhoneNumber: { zh: '请输入正确的 11 位手机号', en: 'Enter an 11-digit mobile number' },
  invalidEmail: { zh: '请输入正确的邮箱地址', en: 'Enter an address like name@example.com' },
  invalidVerificationCode: { zh: '请输入 6 位数字', en: 'Enter all 6 digits' },
  invalidRoomNumber: { zh: '请输入房号，如 1203', en: 'Enter a room number, such as 1203' },
  privacyConsentRequired: {
    zh: '请先阅读并同意隐私政策',
    en: 'Please read and accept the privacy policy first',
  },
  faceConsentRequired: {
    zh: '请勾选同意，或改为现场核验',
    en: 'Give your consent, or choose to be verified in person',
  },
  facePhotoRequired: { zh: '请拍摄一张人脸照片', en: 'Please take a face photo' },
  invalidIdCardNumber: {
    zh: '身份证号不正确，请核对 18 位号码',
    en: 'That isn’t a valid ID number. Check all 18 characters.',
  },
  invalidCardNumber: {
    zh: '卡号应为 6 到 32 位数字或字母',
    en: 'A card number has 6 to 32 digits or letters',
  },
  doorRequired: { zh: '请至少选择一扇门', en: 'Choose at least one door' },
  endBeforeStart: { zh: '结束时间要晚于开始时间', en: 'The end must come after the start' },
  passTooLong: { zh: '通行证最长 48 小时', en: 'A pass can last up to 48 hours' },
  identifierRequired: {
    zh: '请提供手机号、卡号或照片，只有姓名无法识别',
    en: 'Give a phone number, a card or a photo. A name alone matches nobody.',
  },
  invalidStreamUrl: {
    zh: '请输入以 rtsp:// 开头、使用 IP 的地址',
    en: 'Enter an rtsp:// address with the camera’s IP address',
  },
  tooManyPhotos: {
    zh: '照片太多了，请删除几张',
    en: 'That’s too many photos. Please remove some.',
  },
  timeInPast: {
    zh: '这个时间已经过了，请重新选择',
    en: 'That time has passed. Choose a later one.',
  },
  invalidCapacity: {
    zh: '请输入 1 到 10000 之间的整数',
    en: 'Enter a whole number from 1 to 10,000',
  },
  invalidDialableNumber: {
    zh: '请输入电话号码，如 0571-8800 1234 或 95598',
    en: 'Enter a number such as 0571-8800 1234 or 95598',
  },
  faceEntryConsentRequired: {
    zh: '勾选同意后才能开通刷脸开门',
    en: 'Face entry needs your consent',
  },
  invalidAmount: {
    zh: '请输入大于 0 的金额，最多两位小数',
    en: 'Enter an amount above 0, with up to two decimals',
  },
  amountTooLarge: { zh: '金额太大了，请核对', en: 'That amount is too large' },
  amountAboveDue: { zh: '不能超过待缴金额', en: 'That’s more than is due' },
  invalidStock: { zh: '请输入 0 到 99999 之间的整数', en: 'Enter a whole number from 0 to 99,999' },
  invalidFloorArea: { zh: '请输入平方米数，如 89.5', en: 'Enter square meters, such as 89.5' },
  invalidAccountNumber: { zh: '请输入 8 到 32 位数字', en: 'Enter 8 to 32 digits' },
  invalidAddressName: {
    zh: '请输入 20 字以内的编号或名称',
    en: 'Enter a number or a name of up to 20 characters',
  },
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
