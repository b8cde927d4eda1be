import { z } from 'zod';
import type { Localized } from '../common';

const problemCauseSchema = z.enum([
  'unreadableFile',
  'fileTooLarge',
  'tooManyRows',
  'multipleSheets',
  'missingColumn',
  'duplicateColumn',
  'unclosedQuote',
  'extraCells',
  'missingValue',
  'invalidText',
  'invalidAmount',
  'amountOutOfRange',
  'invalidDate',
  'invalidTime',
  'invalidDirection',
  'foreignCurrency',
  'invalidAddress',
  'unknownResidence',
  'duplicateRow',
  'conflictingBill',
  'invalidFloorArea',
  'conflictingFloorArea',
  'invalidPhoneNumber',
  'unpairedOwners',
  'tooManyOwners',
]);
export type ProblemCause = z.infer<typeof problemCauseSchema>;

/** A problem of the whole file has only a `cause`. */
export const importProblemSchema = z.object({
  cause: problemCauseSchema,
  rowNumber: z.int().optional(),
  columnName: z.string().optional(),
  value: z.string().optional(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const PROBLEM_DESCRIPTIONS: Record<ProblemCause, Localized> = {
  unreadableFile: {
    zh: '无法读取这个文件。请去掉密码，另存为 XLSX 或 CSV。',
    en: 'The file can’t be read. Save it as XLSX or CSV, without a password.',
  },
  fileTooLarge: {
    zh: '文件内容太多，请拆成几个文件。',
    en: 'The file holds too much data. Split it into several files.',
  },
  tooManyRows: {
    zh: '一次最多导入 50,000 行，请拆成几个文件。',
    en: 'A file can have up to 50,000 rows. Split it into several files.',
  },
  multipleSheets: {
    zh: '有多个工作表含有数据，请每个文件只保留一个。',
    en: 'Several sheets hold data. Keep one in each file.',
  },
  missingColumn: {
    zh: '找不到这一列，请对照模板检查表头。',
    en: 'This column is missing. Compare the header row with the template.',
  },
  duplicateColumn: {
    zh: '表头里有两列同名，请删去一列。',
    en: 'Two columns have this name. Remove one.',
  },
  unclosedQuote: {
    zh: '引号没有成对，请补全或删去。',
    en: 'A quotation mark isn’t closed. Close or remove it.',
  },
  extraCells: {
    zh: '这一行比表头多出几列，请检查内容里的逗号。',
    en: 'The row has more cells than the header. Check it for stray commas.',
  },
  missingValue: { zh: '这一格不能为空。', en: 'This cell can’t be empty.' },
  invalidText: { zh: '最多 40 个字。', en: 'Use up to 40 characters.' },
  invalidAmount: {
    zh: '金额应写成 1234.50，最多两位小数。',
    en: 'Write the amount like 1234.50, with a decimal point and up to two decimals.',
  },
  amountOutOfRange: {
    zh: '金额应在 0.01 元到 1000 万元之间。',
    en: 'The amount must be from ¥0.01 to ¥10,000,000.',
  },
  invalidDate: {
    zh: '日期应按年月日书写，如 2027-01-08。',
    en: 'Write the date with a four-digit year first, like 2027-01-08.',
  },
  invalidTime: { zh: '时间应写成 14:30:00。', en: 'Write the time like 14:30:00.' },
  invalidDirection: {
    zh: '看不出是收入还是支出。',
    en: 'This says neither credit nor debit.',
  },
  foreignCurrency: { zh: '只能导入人民币流水。', en: 'Only amounts in yuan can be imported.' },
  invalidAddress: {
    zh: '请写明楼栋、单元和房号，如 6-2-1203。',
    en: 'Give the building, unit and room, like 6-2-1203.',
  },
  unknownResidence: { zh: '小区里没有这套房屋。', en: 'The compound has no such home.' },
  duplicateRow: { zh: '与前面的某一行重复。', en: 'This repeats an earlier row.' },
  conflictingBill: {
    zh: '已有同项目、同账期的账单，但金额或截止日不同。请先作废原账单。',
    en: 'A bill for this item and period has another amount or due date. Void it first.',
  },
  invalidFloorArea: {
    zh: '面积应是大于 0 的平方米数，如 89.5。',
    en: 'Write the area in square meters, like 89.5.',
  },
  conflictingFloorArea: {
    zh: '这套房屋在前面的行里是另一个面积。',
    en: 'An earlier row gives this home another area.',
  },
  invalidPhoneNumber: {
    zh: '请填写 11 位手机号，没有可留空。',
    en: 'Give an 11-digit mobile number, or leave the cell empty.',
  },
  unpairedOwners: {
    zh: '姓名和手机号的个数对不上，请每位业主写一行。',
    en: 'The names and numbers don’t pair up. Give each owner a row.',
  },
  tooManyOwners: { zh: '一套房屋最多登记 10 位业主。', en: 'A home can have up to 10 owners.' },
};
