import { billItemSchema, billPeriodSchema } from '@homeward/contracts/bills';
import type { Address } from '@homeward/contracts/compounds';
import { amountMinorSchema, parseAmountMinor } from '@homeward/contracts/money';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseDate, parseTime } from '../dates';
import type { TableFormat } from '../table-format';
import { ADDRESS_COLUMN_NAMES, readAddress } from './address-columns';

const COLUMN_NAMES = {
  ...ADDRESS_COLUMN_NAMES,
  item: {
    zh: ['收费项目', '费用项目', '费用名称', '费用类型', '费项', '项目'],
    en: ['Item', 'Fee'],
  },
  period: {
    zh: ['账期', '计费周期', '费用期间', '所属期', '期间', '月份'],
    en: ['Period', 'Month'],
  },
  amount: { zh: ['应收金额', '应缴金额', '金额', '应收', '费用'], en: ['Amount due', 'Amount'] },
  dueDate: {
    zh: ['缴费截止日', '缴费截止日期', '截止日期', '截止日', '到期日', '到期日期'],
    en: ['Due date', 'Due'],
  },
};

/** Two-digit years are read as the years closest to this date. */
const MID_CENTURY = new Date(2050, 0);

export interface BillValues {
  address: Address;
  item: string;
  period: string;
  amountMinor: number;
  dueDate: string;
}

/** Excel turns a typed month into its first day, and saves that in a CSV file as `Jan-27`. */
function restoreMonth(text: string): string {
  const date = parseDate(text);
  // A range of dates also starts with a date, but what follows is not a time.
  if (date && parseTime(text, date)) return date.replace(/-01$/, '');

  const month = /^[a-z]{3}-\d\d$/i.test(text) && parse(text, 'MMM-yy', MID_CENTURY);
  return month && isValid(month) ? format(month, 'yyyy-MM') : text;
}

function parseItem(text: string): string | null {
  return billItemSchema.safeParse(text).data ?? null;
}

function parsePeriod(text: string): string | null {
  return billPeriodSchema.safeParse(restoreMonth(text)).data ?? null;
}

export const billFormat: TableFormat<keyof typeof COLUMN_NAMES, BillValues> = {
  columnNames: COLUMN_NAMES,
  requiredFields: [['room'], ['item'], ['period'], ['amount'], ['dueDate']],

  isDataRow: (row) =>
    /\p{Nd}/u.test(row.getText('amount') + row.getText('dueDate')) ||
    /^[A-Z]?[\p{Nd}-].*[\p{Nd}室]$/u.test(row.getText('room')),

  parseRow(row) {
    const address = readAddress(row);
    const item = row.readValue('item', parseItem, 'invalidText');
    const period = row.readValue('period', parsePeriod, 'invalidText');
    const amountMinor = row.readValue('amount', parseAmountMinor, 'invalidAmount');
    const dueDate = row.readValue('dueDate', parseDate, 'invalidDate');

    if (amountMinor === null) return null;
    if (!amountMinorSchema.safeParse(amountMinor).success)
      return row.reportProblem('amount', 'amountOutOfRange');
    return address && item && period && dueDate
      ? { address, item, period, amountMinor, dueDate }
      : null;
  },

  getIdentity: ({ address, item, period }) => [address, item, period],

  template: {
    zh: {
      instructions: '每行一笔账单，例如：6-2-1203｜水费｜2027年1月｜86.50｜2027-01-31',
      header: ['房屋', '收费项目', '账期', '金额', '缴费截止日'],
    },
    en: {
      instructions: 'One bill per row, such as: 6-2-1203 | Water | 2027-01 | 86.50 | 2027-01-31',
      header: ['Home', 'Item', 'Period', 'Amount', 'Due date'],
    },
  },
};
