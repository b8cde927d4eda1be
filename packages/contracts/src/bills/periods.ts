import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { Language, Localized } from '../common';

const MONTH_PATTERN = /^(20\d\d) ?[-/.年] ?(0?[1-9]|1[0-2])(?: ?月份?)?$/;
const MONTH_FORMATS: Localized = { zh: 'yyyy年M月', en: 'MMM yyyy' };

/** Gives a month one spelling: `2027年1月` and `2027/1` become `2027-01`. Other text is unchanged. */
export function normalizePeriod(period: string): string {
  const [, year, month] = MONTH_PATTERN.exec(period) ?? [];
  return year && month ? `${year}-${month.padStart(2, '0')}` : period;
}

export function formatPeriod(period: string, language: Language): string {
  const isMonth = MONTH_PATTERN.test(period) && isValid(parseISO(period));
  return isMonth ? format(parseISO(period), MONTH_FORMATS[language]) : period;
}

/** `Parking · Jan 2027`. */
export function formatBillTitle(
  { item, period }: { item: string; period: string | null },
  language: Language,
): string {
  return period === null ? item : `${item} · ${formatPeriod(period, language)}`;
}
