import type { Messages } from '../../i18n/messages';

export const faceAlertMessages = {
  title: { zh: '人脸预警', en: 'Face alerts' },
  setting: {
    title: { zh: '门口机抓拍比对', en: 'Check gate unit snapshots' },
    hint: {
      zh: '与黑名单照片比对，门口机会显示告知',
      en: 'Compares them with block-list photos. Gate units show a notice.',
    },
    adminOnly: { zh: '由管理员开启或关闭', en: 'Only an admin can change this' },
  },
  empty: {
    title: { zh: '没有预警', en: 'No alerts' },
    message: {
      zh: '开启比对后，有人与黑名单照片相似时会通知门卫。记录保留 {{dayCount}} 天。',
      en: 'While the check is on, guards are told when someone resembles a block-list photo. Alerts are kept for {{dayCount}} days.',
    },
    action: { zh: '查看名单', en: 'View the lists' },
  },
  statuses: {
    unreviewed: { zh: '待核对', en: 'To review' },
    confirmed: { zh: '确认是本人', en: 'Same person' },
    dismissed: { zh: '不是本人', en: 'Someone else' },
  },
  snapshot: { zh: '门口抓拍', en: 'At the gate' },
  caution: {
    zh: '系统只能判断长得像，可能认错，也不会因此锁门。请对比照片后再处理。',
    en: 'This is only a resemblance, and it can be wrong. It locks no door. Compare the pictures before you act.',
  },
  dismissal: {
    title: { zh: '确定不是同一个人？', en: 'Is it someone else?' },
    message: { zh: '抓拍的照片会被永久删除。', en: 'The snapshot is deleted for good.' },
    confirm: { zh: '排除并删除抓拍', en: 'Dismiss and delete' },
  },
  reviewer: { zh: '核对人', en: 'Reviewed by' },
  snapshotDeleted: { zh: '抓拍的照片已删除。', en: 'The snapshot has been deleted.' },
} satisfies Messages;
