import { tz } from '@date-fns/tz';
import { addDays, parseISO } from 'date-fns';

/** Returns the first instant of the `YYYY-MM-DD` day `startDate` in `timeZone`. */
export function getStartsAt(startDate: string, timeZone: string): Date {
  return new Date(parseISO(startDate, { in: tz(timeZone) }).getTime());
}

/** Returns the first instant after the `YYYY-MM-DD` day `endDate` in `timeZone`. */
export function getEndsAt(endDate: string, timeZone: string): Date {
  return new Date(addDays(parseISO(endDate, { in: tz(timeZone) }), 1).getTime());
}
