import { calendarDateSchema } from '@homeward/contracts/common';

const SEPARATED_DATE_PATTERN =
  /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2})(?: ?[日号] ?|[ T]|$)(.*)$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:[ T]|$|(?=\d{6}$))(.*)$/;
const TIME_PATTERN =
  /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?([AP]M)?(?:Z|[+-]\d\d:?\d\d)?$/i;
/** Excel counts days from this date. A date cell that has lost its format shows that count. */
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

function splitDateTime(text: string): { date: string; timeText: string } | null {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/^\d{5}(\.\d+)?$/, (dayCount) =>
      new Date(
        EXCEL_EPOCH_MS + Math.round((Number(dayCount) * DAY_MS) / 1000) * 1000,
      ).toISOString(),
    );
  const [, year, month = '', day = '', timeText = ''] =
    SEPARATED_DATE_PATTERN.exec(normalizedText) ?? COMPACT_DATE_PATTERN.exec(normalizedText) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return year && calendarDateSchema.safeParse(date).success ? { date, timeText } : null;
}

/** Returns `YYYY-MM-DD`, ignoring any time. The year must come first: `01/02/2027` is ambiguous. */
export function parseDate(text: string): string | null {
  return splitDateTime(text)?.date ?? null;
}

function extractTimeText(text: string, date: string): string {
  const dateTime = splitDateTime(text);
  // Five digits are `date` as Excel counts it, or a time such as `093000` without its leading zero.
  if (/^\d{1,6}$/.test(text) && dateTime?.date !== date) return text.padStart(6, '0');
  return dateTime?.timeText ?? text;
}

/**
 * Returns `HH:mm:ss` for `9:30`, `093000` or a date with a time, and midnight for a bare date.
 * `date` is the date of the same row.
 */
export function parseTime(text: string, date: string): string | null {
  const timeText = extractTimeText(text.normalize('NFKC'), date) || '00:00';
  const [, hour, minute, second = '00', meridiem] =
    TIME_PATTERN.exec(timeText.replace(/^(\d\d)(\d\d)(\d\d)$/, '$1:$2:$3')) ?? [];
  if (!hour) return null;

  const afternoonOffset = meridiem?.toUpperCase() === 'PM' ? 12 : 0;
  const hourOfDay = meridiem ? (Number(hour) % 12) + afternoonOffset : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minute}:${second}`;
}
