import { PROBLEM_DESCRIPTIONS } from '@homeward/contracts/imports';
import type { Messages } from '../../i18n/messages';

export const importMessages = {
  choose: { zh: '选择文件', en: 'Choose a file' },
  chooseAnother: { zh: '重选文件', en: 'Change file' },
  template: { zh: '获取模板', en: 'Get the template' },
  templateHint: {
    zh: '支持 Excel 和 CSV，最多 5 万行',
    en: 'Excel or CSV, with up to 50,000 rows',
  },
  apply: { zh: '确认导入', en: 'Import' },
  working: {
    preview: { zh: '正在检查文件', en: 'Checking the file' },
    apply: { zh: '正在导入', en: 'Importing' },
  },
  uploading: { zh: '正在上传和读取…', en: 'Uploading and reading…' },
  progress: {
    zh: '已处理 {{processedRowCount}} / {{rowCount}} 行',
    en: '{{processedRowCount}} of {{rowCount}} rows',
  },
  previewHint: { zh: '这是预览，确认后才会生效', en: 'A preview. Nothing has changed yet.' },
  nothingNew: { zh: '文件里没有新的内容，无需导入。', en: 'The file has nothing new to import.' },
  firstRows: { zh: '内容预览', en: 'First rows' },
  done: { zh: '导入完成', en: 'Import complete' },
  rowCount_one: { zh: '{{count}} 行', en: '{{count}} row' },
  rowCount_other: { zh: '{{count}} 行', en: '{{count}} rows' },
  outcomes: {
    added: { zh: '新增', en: 'New' },
    updated: { zh: '更新', en: 'Changed' },
    settled: { zh: '自动入账', en: 'Matched' },
    review: { zh: '待核对', en: 'To review' },
    unchanged: { zh: '已有，跳过', en: 'Already there' },
  },
  problemCount_one: { zh: '发现 {{count}} 处问题', en: '{{count}} problem found' },
  problemCount_other: { zh: '发现 {{count}} 处问题', en: '{{count}} problems found' },
  problemHint: {
    zh: '没有导入任何内容，请改好后重新选择文件。',
    en: 'Nothing was imported. Fix the file and choose it again.',
  },
  moreProblems: { zh: '另有 {{count}} 处未列出', en: '{{count}} more not listed' },
  wholeFile: { zh: '整个文件', en: 'The file' },
  row: { zh: '第 {{rowNumber}} 行', en: 'Row {{rowNumber}}' },
  causes: PROBLEM_DESCRIPTIONS,
} satisfies Messages;
