import { formatCalendarDate, type Language, type Localized } from '@homeward/contracts/common';
import { type Address, formatAddress } from '@homeward/contracts/compounds';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { getDay } from 'date-fns/getDay';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';

/** An ISO 8601 timestamp, epoch milliseconds or a `Date`. It is shown in the phone's time zone. */
type Time = string | number | Date;

const RELATIVE_DAY_NAMES: Partial<Record<number, Localized>> = {
  [-1]: { zh: '昨天', en: 'Yesterday' },
  0: { zh: '今天', en: 'Today' },
  1: { zh: '明天', en: 'Tomorrow' },
};
const MONTH_PATTERNS: Localized = { zh: 'M月', en: 'MMM' };
const MONTH_AND_YEAR_PATTERNS: Localized = { zh: 'yyyy年M月', en: 'MMMM yyyy' };
const MONTH_AND_DAY_PATTERNS: Localized = { zh: 'M月d日', en: 'MMM d' };
const WEEKDAY_NAMES: Localized<string[]> = {
  zh: ['周日', '周一', '周二', '周三', '周四', '周五', '周六'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};
const WEEKDAY_INITIALS: Localized = { zh: '日一二三四五六', en: 'SMTWTFS' };
const DURATION_UNITS = {
  minutes: { zh: '分钟', en: 'min' },
  hours: { zh: '小时', en: 'h' },
  days: { zh: '天', en: 'd' },
};

export interface Formatters {
  language: Language;
  formatAddress: (address: Address) => string;
  /** Formats a `YYYY-MM-DD` day, with its year. */
  formatCalendarDate: (calendarDate: string) => string;
  /** `Today`, `Jan 6` or `Dec 30, 2026`. */
  formatDay: (time: Time) => string;
  /** Like `formatDay`, with `today` in lowercase. */
  formatDayInSentence: (time: Time) => string;
  /** `Today` or `Sat, Jan 23`, with no year. */
  formatDayWithWeekday: (time: Time) => string;
  /** `S`, for a calendar's column. */
  formatWeekdayInitial: (time: Time) => string;
  /** `Jan`. */
  formatMonth: (time: Time) => string;
  /** `January 2027`. */
  formatMonthAndYear: (time: Time) => string;
  formatList: (names: string[]) => string;
  /** `Today 08:12`. */
  formatDateTime: (time: Time) => string;
  /** `08:12` today, and the day and time otherwise. It fits inside a sentence. */
  formatShortTime: (time: Time) => string;
  /** `Sat, Jan 23 14:00`. */
  formatWeekdayTime: (time: Time) => string;
  /** `Sat, Jan 23 14:00 – 16:00`. The end has its own day when that differs. */
  formatTimeRange: (start: Time, end: Time) => string;
  /** `12 min`, `3 h` or `2 d`, and at least one minute. */
  formatDuration: (start: Time, end: Time) => string;
}

export function toCalendarDate(time: Time): string {
  return format(time, 'yyyy-MM-dd');
}

export function formatClockTime(time: Time): string {
  return format(time, 'HH:mm');
}

/** `2:05`. A negative duration, from a clock that is behind, shows as zero. */
export function formatTimer(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Omits the absent details. The no-break space keeps a separator from starting a line. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join('\u00A0· ');
}

function getDayOffset(time: Time): number {
  return differenceInCalendarDays(time, Date.now());
}

function createFormatters(language: Language): Formatters {
  function getRelativeDayName(time: Time): string | undefined {
    return RELATIVE_DAY_NAMES[getDayOffset(time)]?.[language];
  }

  function formatAbsoluteDay(time: Time): string {
    return isThisYear(time)
      ? format(time, MONTH_AND_DAY_PATTERNS[language])
      : formatCalendarDate(toCalendarDate(time), language);
  }

  function formatDay(time: Time): string {
    return getRelativeDayName(time) ?? formatAbsoluteDay(time);
  }

  function addWeekday(dayText: string, time: Time): string {
    const weekday = WEEKDAY_NAMES[language][getDay(time)];
    return language === 'zh' ? `${dayText} ${weekday}` : `${weekday}, ${dayText}`;
  }

  function formatDayWithWeekday(time: Time): string {
    const relativeName = getRelativeDayName(time);
    return relativeName ?? addWeekday(format(time, MONTH_AND_DAY_PATTERNS[language]), time);
  }

  function formatWeekdayTime(time: Time): string {
    return `${addWeekday(formatAbsoluteDay(time), time)} ${formatClockTime(time)}`;
  }

  function formatDuration(start: Time, end: Time): string {
    const minuteCount = Math.max(1, differenceInMinutes(end, start));
    const hourCount = Math.floor(minuteCount / 60);
    if (hourCount === 0) return `${minuteCount} ${DURATION_UNITS.minutes[language]}`;
    if (hourCount < 24) return `${hourCount} ${DURATION_UNITS.hours[language]}`;
    return `${Math.floor(hourCount / 24)} ${DURATION_UNITS.days[language]}`;
  }

  return {
    language,
    formatWeekdayTime,
    formatDuration,
    formatTimeRange: (start, end) =>
      `${formatWeekdayTime(start)} – ${isSameDay(start, end) ? formatClockTime(end) : formatWeekdayTime(end)}`,
    formatAddress: (address) => formatAddress(address, language),
    formatCalendarDate: (calendarDate) => formatCalendarDate(calendarDate, language),
    formatDay,
    formatDayInSentence: (time) =>
      getRelativeDayName(time)?.toLowerCase() ?? formatAbsoluteDay(time),
    formatDayWithWeekday,
    formatWeekdayInitial: (time) => WEEKDAY_INITIALS[language].charAt(getDay(time)),
    formatMonth: (time) => format(time, MONTH_PATTERNS[language]),
    formatMonthAndYear: (time) => format(time, MONTH_AND_YEAR_PATTERNS[language]),
    formatList: (names) => names.join(language === 'zh' ? '、' : ', '),
    formatDateTime: (time) => `${formatDay(time)} ${formatClockTime(time)}`,
    formatShortTime: (time) =>
      getDayOffset(time) === 0
        ? formatClockTime(time)
        : `${formatAbsoluteDay(time)} ${formatClockTime(time)}`,
  };
}

const FORMATTERS: Localized<Formatters> = {
  zh: createFormatters('zh'),
  en: createFormatters('en'),
};

export function useFormat(): Formatters {
  const { i18n } = useTranslation();
  return i18n.language === 'zh' ? FORMATTERS.zh : FORMATTERS.en;
}
