import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { Language, Localized } from './language';
import { reportAs } from './validation';

const DATE_PATTERNS: Localized = { zh: 'yyyy年M月d日', en: 'MMM d, yyyy' };

/** A `YYYY-MM-DD` day in the compound's time zone, in the years 2000 to 2099. */
export const calendarDateSchema = z.iso
  .date(reportAs('dateRequired'))
  .refine((date) => date.startsWith('20'), reportAs('dateRequired'));

export const dateOrderCheck = z.refine<{ startDate: string; endDate: string }>(
  ({ startDate, endDate }) => startDate <= endDate,
  { ...reportAs('endBeforeStart'), path: ['endDate'] },
);

export function formatCalendarDate(calendarDate: string, language: Language): string {
  return format(parseISO(calendarDate), DATE_PATTERNS[language]);
}
