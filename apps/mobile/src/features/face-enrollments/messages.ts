import type { Messages } from '../../i18n/messages';

export const faceEnrollmentMessages = {
  title: { zh: '刷脸开门', en: 'Face entry' },
  linkHints: {
    setUp: { zh: '不用掏手机，看一眼就能进门', en: 'Get in without taking out your phone' },
    manage: { zh: '查看开通状态，或更换照片', en: 'See its status, or replace the photo' },
  },
  setUp: { zh: '开通刷脸开门', en: 'Set up face entry' },
  replace: { zh: '更换照片', en: 'Replace photo' },
  stages: {
    off: {
      title: { zh: '看一眼，门就开', en: 'Walk up, and you’re in' },
      message: {
        zh: '拎着东西、抱着孩子也能进门。\n自愿开通，随时可以关闭。',
        en: 'Handy when your arms are full. It’s optional, and easy to turn off.',
      },
    },
    unsupported: {
      title: { zh: '暂不能刷脸开门', en: 'Face entry isn’t available' },
      message: {
        zh: '您目前可通行的门都没有人脸终端。',
        en: 'None of the doors that you can open now has a face terminal.',
      },
    },
    pending: {
      title: { zh: '等待物业审核', en: 'Waiting for approval' },
      message: { zh: '有结果会通知您。', en: 'We’ll tell you as soon as staff decide.' },
    },
    replacing: {
      title: { zh: '新照片审核中', en: 'New photo in review' },
      message: {
        zh: '审核通过前，原来的照片继续有效。',
        en: 'Your current photo stays in use until then.',
      },
    },
    sending: {
      title: { zh: '正在同步', en: 'Sending to your doors' },
      message: { zh: '审核已通过，请稍候。', en: 'Your photo is approved. Nearly there.' },
    },
    enrolled: {
      title: { zh: '刷脸已开通', en: 'Face entry is on' },
      message: { zh: '在门前正对屏幕即可。', en: 'Just look at the screen beside the door.' },
    },
    refused: {
      title: { zh: '请更换照片', en: 'Please replace your photo' },
      message: { zh: '门禁设备无法识别这张照片。', en: 'The doors couldn’t read this one.' },
    },
    unavailable: {
      title: { zh: '暂时无法刷脸', en: 'Not working right now' },
      message: {
        zh: '照片已通过审核，请先用其他方式开门。',
        en: 'Your photo is approved. Use another way in for now.',
      },
    },
  },
  steps: {
    submitted: { zh: '已提交照片', en: 'Photo sent' },
    approval: { zh: '物业审核', en: 'Staff approve it' },
    delivery: { zh: '同步到门禁', en: 'Your doors receive it' },
  },
  doors: { zh: '支持刷脸的门', en: 'Doors with face entry' },
  doorStatuses: {
    enrolled: { zh: '可刷脸', en: 'Ready' },
    sending: { zh: '同步中', en: 'Sending' },
    refused: { zh: '需换照片', en: 'Needs a new photo' },
    unavailable: { zh: '暂不可用', en: 'Unavailable' },
  },
  rejected: { zh: '上次提交的照片未通过', en: 'Your last photo was declined' },
  rejectionReasons: {
    unclear: { zh: '照片不够清晰，请重新拍摄', en: 'The photo isn’t clear. Please take another.' },
    wrongPerson: { zh: '照片与住户本人不符', en: 'The photo doesn’t show this resident.' },
    visitOffice: { zh: '请先带上证件到物业核验', en: 'Please bring your ID to the office first.' },
  },
  consent: {
    title: { zh: '人脸信息使用告知', en: 'Before we use your face' },
    message: {
      zh: '人脸是敏感个人信息，{{compoundName}}物业需要您的单独同意。',
      en: 'Your face is sensitive information, so {{compoundName}} asks for your separate consent.',
    },
    purpose: {
      title: { zh: '只用于本小区门禁', en: 'Only for this compound' },
      message: {
        zh: '用于核验身份（含与限制通行名单比对）和刷脸开门',
        en: 'To verify you, which includes a block-list check, and to open your doors',
      },
    },
    storage: {
      title: { zh: '保存到您撤回或搬离', en: 'Kept until you withdraw or leave' },
      message: {
        zh: '加密保存，并存入您可通行的门禁设备',
        en: 'Encrypted on the server, with a copy on the terminal at each of your doors',
      },
    },
    withdrawal: {
      title: { zh: '自愿开通，随时撤回', en: 'Always your choice' },
      message: {
        zh: '撤回后照片即删除，其他开门方式不受影响',
        en: 'Withdraw at any time to delete it. Your other ways in keep working.',
      },
    },
    submit: { zh: '同意并去拍照', en: 'Agree and take photo' },
    decline: { zh: '暂不开通', en: 'Not now' },
  },
  confirmation: {
    zh: '五官清晰即可提交审核',
    en: 'Is your face clear? Then send it for approval.',
  },
  submit: { zh: '提交审核', en: 'Send for approval' },
  review: {
    title: { zh: '人脸照片审核', en: 'Face photo review' },
    emptyTitle: { zh: '照片都审核完了', en: 'No photos are waiting' },
    emptyMessage: {
      zh: '住户新增或更换人脸照片后，会出现在这里。',
      en: 'A resident’s new or replaced face photo appears here.',
    },
    firstPhoto: { zh: '首次开通', en: 'First photo' },
    replacement: { zh: '更换照片', en: 'Replacement' },
    guardianConsent: {
      zh: '照片中的人未满 14 周岁，由监护人同意。',
      en: 'A guardian gave consent for this child under 14.',
    },
    currentPhoto: { zh: '现用照片', en: 'Current photo' },
    rejectionTitle: { zh: '选择驳回原因', en: 'Why decline it?' },
    rejectionMessage: {
      zh: '住户会看到原因，这张照片将被删除。',
      en: 'The resident sees the reason, and this photo is deleted.',
    },
    confirmRejection: { zh: '确认驳回', en: 'Decline photo' },
    rejected: { zh: '已驳回，住户会收到通知', en: 'Declined. The resident has been told.' },
  },
} satisfies Messages;
