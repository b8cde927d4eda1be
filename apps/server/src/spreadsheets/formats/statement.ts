import { MAX_AMOUNT_MINOR, parseAmountMinor } from '@homeward/contracts/money';
import { parseDate, parseTime } from '../dates';
import type { TableFormat } from '../table-format';
import { type TableRow, truncateText } from '../table-row';

const COLUMN_NAMES = {
  date: {
    zh: ['交易日期', '交易日', '日期', '记账日期', '记账日', '入账日期', '交易时间', '入账时间'],
    en: ['Date', 'Transaction date', 'Posting date', 'Value date', 'Transaction time'],
  },
  time: { zh: ['交易时间', '入账时间', '时间'], en: ['Time', 'Transaction time'] },
  credit: {
    zh: [
      '收入金额',
      '收入',
      '记账金额(收入)',
      '交易金额(收入)',
      '贷方发生额',
      '贷方发生额(收入)',
      '贷方金额',
      '贷方',
      '转入金额',
      '存入金额',
    ],
    en: ['Credit', 'Credit amount', 'Deposit', 'Money in'],
  },
  amount: { zh: ['交易金额', '发生额', '金额'], en: ['Amount', 'Transaction amount'] },
  direction: {
    zh: ['借贷', '借贷标志', '借贷方向', '借/贷', '收/支', '收支', '收支类型', '收支方向'],
    en: ['Direction', 'Dr/Cr', 'Cr/Dr', 'Debit/Credit', 'Credit/Debit'],
  },
  payerName: {
    zh: [
      '对方户名',
      '对方名称',
      '对方账户名称',
      '对方单位名称',
      '对方单位',
      '付款人名称',
      '付款人',
      '交易对方',
      '对手信息',
    ],
    en: ['Payer', 'Payer name', 'Counterparty'],
  },
  memo: {
    zh: ['附言', '交易附言', '用途', '商品', '摘要', '交易摘要'],
    en: ['Memo', 'Reference', 'Description'],
  },
  note: { zh: ['备注'], en: ['Remarks', 'Notes'] },
  balance: { zh: ['余额', '账户余额', '本次余额', '交易后余额'], en: ['Balance'] },
  currency: { zh: ['记账币种', '币种'], en: ['Currency'] },
  status: { zh: ['交易状态', '当前状态'], en: ['Status'] },
};
type Field = keyof typeof COLUMN_NAMES;

const MAX_TEXT_LENGTH = 500;
const PLACEHOLDER_PATTERN = /^[-—/]*$/;
const CREDIT_PATTERN = /^(贷方?( ?cr)?|收入?|转入|来账|cr?|credit|in)$/i;
const DEBIT_PATTERN = /^(借方?( ?dr)?|支出?|转出|往账|dr|debit)$/i;
/** In a direction column only: short debit marks, and moves between a wallet's own accounts. */
const OTHER_NON_CREDIT_PATTERN = /^(d|out|\/|不计收支|中性交易)$/i;
const YUAN_PATTERN = /^$|人民币|CNY|RMB|^156$/i;
const FAILED_STATUS_PATTERN = /失败|关闭|failed/i;

export interface StatementCredit {
  date: string;
  time: string;
  amountMinor: number;
  payerName: string;
  memo: string;
  /** `memo` without the notes column, in which staff write between two imports of a file. */
  bankMemo: string;
  /** Null where the statement omits or masks it. */
  balanceMinor: number | null;
}

function listFilledTexts(row: TableRow<Field>, field: Field): string[] {
  return row.getTexts(field).filter((text) => !PLACEHOLDER_PATTERN.test(text));
}

function joinTexts(row: TableRow<Field>, fields: Field[]): string {
  const texts = new Set(fields.flatMap((field) => listFilledTexts(row, field)));
  return truncateText([...texts].join(' · '), MAX_TEXT_LENGTH);
}

/** A misread balance would change the row's key, so only a masked or absent one is passed over. */
function readBalance(row: TableRow<Field>): number | null {
  const text = row.getText('balance');
  const isShown = /\p{Nd}/u.test(text) && !/[*x]/i.test(text);
  return isShown ? row.readValue('balance', parseAmountMinor, 'invalidAmount') : null;
}

function getAmountField(row: TableRow<Field>): Field {
  return row.hasColumn('credit') ? 'credit' : 'amount';
}

function parseIsCredit(direction: string): boolean | null {
  if (CREDIT_PATTERN.test(direction)) return true;
  return DEBIT_PATTERN.test(direction) || OTHER_NON_CREDIT_PATTERN.test(direction) ? false : null;
}

function isIncoming(row: TableRow<Field>): boolean {
  if (FAILED_STATUS_PATTERN.test(row.getText('status'))) return false;
  if (row.hasColumn('credit')) return !PLACEHOLDER_PATTERN.test(row.getText('credit'));
  if (row.hasColumn('direction'))
    return row.readValue('direction', parseIsCredit, 'invalidDirection') ?? false;
  // The direction can be in a column whose name says something else, such as 交易类型.
  return !row.getUnnamedTexts().some((text) => DEBIT_PATTERN.test(text));
}

/** Makes a row's key independent of the width and spacing of its text. */
function toComparableText(text: string): string {
  return text.normalize('NFKC').replaceAll(' ', '');
}

/** Gives the credits of a bank or wallet statement: the incoming amounts above zero. */
export const statementFormat: TableFormat<Field, StatementCredit> = {
  columnNames: COLUMN_NAMES,
  requiredFields: [['date'], ['credit', 'amount']],

  isDataRow: (row) =>
    /^\p{Nd}{2}|^\p{Nd}[-/]/u.test(row.getText('date')) ||
    parseAmountMinor(row.getText(getAmountField(row))) !== null,

  parseRow(row) {
    if (!isIncoming(row)) return null;
    const amountField = getAmountField(row);
    const amountMinor = row.readValue(amountField, parseAmountMinor, 'invalidAmount');
    if (amountMinor !== null && amountMinor <= 0) return null;

    const date = row.readValue('date', parseDate, 'invalidDate');
    if (amountMinor === null || date === null) return null;
    if (amountMinor > MAX_AMOUNT_MINOR) return row.reportProblem(amountField, 'amountOutOfRange');
    if (!YUAN_PATTERN.test(listFilledTexts(row, 'currency')[0] ?? ''))
      return row.reportProblem('currency', 'foreignCurrency');

    const timeField = PLACEHOLDER_PATTERN.test(row.getText('time')) ? 'date' : 'time';
    const time = row.readValue(timeField, (text) => parseTime(text, date), 'invalidTime');
    if (time === null) return null;
    return {
      date,
      time,
      amountMinor,
      payerName: truncateText(listFilledTexts(row, 'payerName')[0] ?? '', MAX_TEXT_LENGTH),
      memo: joinTexts(row, ['memo', 'note']),
      bankMemo: joinTexts(row, [row.hasColumn('memo') ? 'memo' : 'note']),
      balanceMinor: readBalance(row),
    };
  },

  getIdentity: ({ date, time, amountMinor, payerName, bankMemo, balanceMinor }) => [
    date,
    // Excel drops the seconds when it saves a CSV file again.
    time.slice(0, 'HH:mm'.length),
    amountMinor,
    toComparableText(payerName),
    toComparableText(bankMemo),
    balanceMinor,
  ],

  template: {
    zh: {
      instructions: '每行一笔收入，例如：2027-01-08｜09:30:00｜300.00｜张三｜HW0123456789｜5300.00',
      header: ['交易日期', '交易时间', '收入金额', '对方户名', '附言', '余额'],
    },
    en: {
      instructions:
        'One credit per row, such as: 2027-01-08 | 09:30:00 | 300.00 | Zhang San | HW0123456789 | 5300.00',
      header: ['Date', 'Time', 'Credit', 'Payer', 'Memo', 'Balance'],
    },
  },
};
