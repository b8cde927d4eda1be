import type { Messages } from '../../i18n/messages';

export const photoMessages = {
  add: { zh: '添加照片', en: 'Add photo' },
  numbered: { zh: '第 {{number}} 张照片', en: 'Photo {{number}}' },
  remove: { zh: '删除第 {{number}} 张照片', en: 'Remove photo {{number}}' },
  retry: { zh: '重试：上传第 {{number}} 张照片', en: 'Retry uploading photo {{number}}' },
  progress: {
    zh: '正在上传，已完成 {{uploadedCount}} / {{photoCount}}',
    en: 'Uploading: {{uploadedCount}} of {{photoCount}} done',
  },
  limit: { zh: '最多 {{maxCount}} 张', en: 'Up to {{maxCount}} photos' },
  limitReached: {
    zh: '最多 {{maxCount}} 张，删除一张后可以再添加。',
    en: '{{maxCount}} photos is the limit. Remove one to add another.',
  },
  camera: { zh: '拍照', en: 'Take a photo' },
  cameraReason: { zh: '需要使用相机，只用于拍这张照片', en: 'Uses the camera for this photo only' },
  cameraDenied: {
    zh: '可以从相册选择，或到系统设置里开启。',
    en: 'Choose from your library, or turn it on in Settings.',
  },
  library: { zh: '从相册选择', en: 'Choose from library' },
  libraryHint: {
    zh: '照片里的位置等信息会自动去除',
    en: 'Location and other hidden details are removed',
  },
  pickerFailed: {
    zh: '没能读取照片，请重试或换一张。',
    en: 'We couldn’t get that photo. Try again, or choose another.',
  },
  previous: { zh: '上一张', en: 'Previous photo' },
  next: { zh: '下一张', en: 'Next photo' },
  cover: { zh: '封面图', en: 'Cover image' },
} satisfies Messages;
