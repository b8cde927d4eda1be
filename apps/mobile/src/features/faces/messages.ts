import type { Messages } from '../../i18n/messages';

export const faceMessages = {
  photo: { zh: '人脸照片', en: 'Face photo' },
  enlarge: { zh: '放大查看：{{label}}', en: 'Enlarge: {{label}}' },
  submittedPhoto: { zh: '本次提交', en: 'Submitted photo' },
  empty: {
    title: { zh: '没有保存人脸照片', en: 'No face photo stored' },
    message: {
      zh: '不提供人脸，也可以用手机开门。',
      en: 'You can open doors with your phone without one.',
    },
  },
  verification: {
    title: { zh: '身份核验', en: 'Identity check' },
    photo: { zh: '拍摄人脸照片', en: 'Take a face photo' },
    photoHint: {
      zh: '物业在线核对，不用跑一趟',
      en: 'Staff check it online, so you needn’t visit',
    },
    inPerson: { zh: '到物业现场核验', en: 'Verify me in person instead' },
    inPersonHint: {
      zh: '不提供人脸，带上身份证件即可',
      en: 'No photo. Bring your ID to the property office.',
    },
  },
  consent: {
    explanation: {
      zh: '人脸是敏感个人信息。照片加密保存，只用于本小区核验身份（含与限制通行名单比对）和刷脸开门，并会存入您可通行的门禁设备。您可以随时撤回，撤回后即删除，不影响其他开门方式。',
      en: 'Your face is sensitive information. The photo is stored encrypted and used only in this compound: to verify you, which includes a block-list check, and on the face terminals at your doors. You can withdraw at any time: the photo is deleted, and other ways in keep working.',
    },
    agreement: {
      zh: '我同意本小区按上述用途使用这张人脸照片',
      en: 'I agree to this use of the face photo',
    },
    guardian: {
      zh: '照片中的人未满 14 周岁，我是监护人',
      en: 'The photo shows a child under 14, and I am the guardian',
    },
  },
  capture: {
    open: { zh: '去拍照', en: 'Open camera' },
    retake: { zh: '重拍', en: 'Retake' },
    shutter: { zh: '拍照', en: 'Take photo' },
    guidance: {
      zh: '请把脸放进框内',
      en: 'Fit your face in the frame',
    },
    tips: {
      pose: { zh: '正对镜头', en: 'Look straight' },
      light: { zh: '光线充足', en: 'Good light' },
      uncovered: { zh: '摘下口罩', en: 'Mask off' },
    },
    permissionReason: {
      zh: '相机只用来拍摄这张人脸照片。',
      en: 'We use it only to take this face photo.',
    },
    failed: {
      zh: '相机暂时无法使用，请重试。',
      en: 'The camera isn’t working. Please try again.',
    },
  },
  withdrawal: {
    status: { zh: '已加密保存，仅本小区使用', en: 'Encrypted, and used only by this compound' },
    action: { zh: '撤回同意并删除', en: 'Withdraw and delete' },
    title: { zh: '删除人脸照片？', en: 'Delete your face photo?' },
    message: {
      zh: '照片将从服务器和门禁设备中永久删除，其他开门方式不受影响。',
      en: 'It is deleted for good, from the doors too. Your other ways in keep working.',
    },
    done: { zh: '人脸照片已删除', en: 'Face photo deleted' },
  },
} satisfies Messages;
