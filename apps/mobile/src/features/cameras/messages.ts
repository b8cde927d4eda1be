import type { Messages } from '../../i18n/messages';

export const cameraMessages = {
  title: { zh: '天眼', en: 'Cameras' },
  live: { zh: '实时', en: 'Live' },
  connecting: { zh: '正在连接', en: 'Connecting' },
  noSignal: { zh: '无信号 · 重试', en: 'No signal · Retry' },
  empty: {
    title: { zh: '还没有摄像头', en: 'No cameras yet' },
    message: {
      zh: '管理员添加后即可查看画面。',
      en: 'Live pictures appear here once an admin adds cameras.',
    },
  },
  add: { zh: '添加摄像头', en: 'Add a camera' },
  edit: { zh: '编辑摄像头', en: 'Edit camera' },
  rotate: { zh: '横屏查看', en: 'Rotate' },
  auditNotice: { zh: '每次查看都会记入操作日志', en: 'Each view is recorded in the audit log' },
  intro: {
    title: { zh: '接入现有的摄像头', en: 'Connect a camera' },
    message: {
      zh: '摄像头或录像机需支持 RTSP。',
      en: 'Any camera or recorder with RTSP works.',
    },
  },
  name: { zh: '名称', en: 'Name' },
  namePlaceholder: { zh: '如：南门、中心花园', en: 'For example, South gate' },
  streamUrl: { zh: 'RTSP 地址', en: 'RTSP address' },
  streamUrlHint: {
    zh: '请使用 H.264 码流。地址会加密保存，不会再显示。',
    en: 'Use an H.264 stream. The address is stored encrypted and never shown again.',
  },
  keepStreamUrlHint: {
    zh: '当前设备 {{host}}。不填则保持不变。',
    en: 'The current device is {{host}}. Leave it empty to keep it.',
  },
  saveAndTest: { zh: '保存并测试', en: 'Save and test' },
  remove: {
    title: { zh: '删除这个摄像头？', en: 'Delete this camera?' },
    message: { zh: '它将不再出现在天眼中。', en: 'It no longer appears on the Camera Wall.' },
  },
} satisfies Messages;
