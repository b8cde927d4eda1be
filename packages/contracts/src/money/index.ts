import { z } from 'zod';
import { reportAs } from '../common';

/** ¥10,000,000 in fen, which fits a PostgreSQL `integer`. */
export const MAX_AMOUNT_MINOR = 1_000_000_000;

const CURRENCY_PATTERN = /[¥元]|CNY|RMB|人民币/gi;
const AMOUNT_PATTERN = /^([+-]?) *(?=\.?\d)(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d{0,2}))?$/;

/** Parses yuan, such as `¥1,234.50` or `(12.00)`, into fen. Returns null for any other text. */
export function parseAmountMinor(text: string): number | null {
  const numberText = text
    .normalize('NFKC')
    .replace(CURRENCY_PATTERN, '')
    .replace('−', '-')
    .trim()
    .replace(/^\((.*)\)$|^(.+)-$/, '-$1$2');
  const match = AMOUNT_PATTERN.exec(numberText);
  if (!match) return null;

  const [, sign = '', yuan = '', fen = ''] = match;
  return Number(`${sign}${yuan.replace(/\D/g, '')}${fen.padEnd(2, '0')}`);
}

/** `1234.50`, as a text field or a banking app takes it. `amountMinor` must not be negative. */
export function formatDecimalAmount(amountMinor: number): string {
  return String(amountMinor).padStart(3, '0').replace(/\d\d$/, '.$&');
}

/** `¥1,234.50`. */
export function formatMoney(amountMinor: number): string {
  return `¥${formatDecimalAmount(amountMinor).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

export const amountMinorSchema = z
  .int(reportAs('invalidAmount'))
  .min(1, reportAs('invalidAmount'))
  .max(MAX_AMOUNT_MINOR, reportAs('amountTooLarge'));

/** Turns a form's text in yuan into fen. Invalid text becomes 0, which `amountMinorSchema` reports. */
export const yuanTextSchema = z.string().transform((text) => parseAmountMinor(text) ?? 0);

/** `month` has the form `YYYY-MM`. */
export const monthlyTotalSchema = z.object({ month: z.string(), totalMinor: z.int() });
export type MonthlyTotal = z.infer<typeof monthlyTotalSchema>;
