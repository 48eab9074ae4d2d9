import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';

const DAYS_PER_WEEK = 7;

const SECONDS_UNIT = { key: 'format.seconds', lengthMs: SECOND_MS } as const;
const LARGER_DURATION_UNITS = [
  { key: 'format.weeks', lengthMs: DAYS_PER_WEEK * DAY_MS },
  { key: 'format.days', lengthMs: DAY_MS },
  { key: 'format.hours', lengthMs: HOUR_MS },
  { key: 'format.minutes', lengthMs: MINUTE_MS },
] as const;

/** Times are Unix milliseconds. */
export interface Formatters {
  /** "18:42" or "6:42 PM", as the phone is set. Throws a RangeError for an unknown `timeZone`. */
  formatTime: (time: number, timeZone?: string) => string;
  /** "8 Feb", with the year when it is not the year of `now`. */
  formatDate: (time: number, now: number) => string;
  /** "Today", "Yesterday", a weekday within the last week, else the date. */
  formatDay: (time: number, now: number) => string;
  /** "February 2027". */
  formatMonth: (time: number) => string;
  /** "5 minutes": whole units of the largest unit that fits. */
  formatDuration: (durationMs: number) => string;
  /** "1.2 MB", in decimal units. */
  formatSize: (byteCount: number) => string;
  formatNumber: (value: number) => string;
}

/** "0:14" or "1:02:03", in ASCII digits in every language. */
export function formatClockDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return (hours > 0 ? [hours, minutes.padStart(2, '0'), seconds] : [minutes, seconds]).join(':');
}

/** Like `formatClockDuration`, but rounds up, so that it shows "0:00" only at the deadline. */
export function formatCountdown(remainingMs: number): string {
  return formatClockDuration(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
}

export function createFormatters(
  t: TFunction,
  locale: string,
  uses24HourClock: boolean,
): Formatters {
  // Constructing an Intl formatter takes milliseconds on Hermes, and every bubble shows a time.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  function formatWithOptions(time: number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const dateFormat = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(cacheKey, dateFormat);
    return dateFormat.format(time);
  }

  function formatDate(time: number, now: number): string {
    const year = dayjs(time).isSame(now, 'year') ? {} : ({ year: 'numeric' } as const);
    return formatWithOptions(time, { day: 'numeric', month: 'short', ...year });
  }

  function formatDay(time: number, now: number): string {
    const daysAgo = dayjs(now).startOf('day').diff(dayjs(time).startOf('day'), 'day');
    if (daysAgo === 0) return t('format.today');
    if (daysAgo === 1) return t('format.yesterday');
    if (daysAgo > 1 && daysAgo < DAYS_PER_WEEK) return formatWithOptions(time, { weekday: 'long' });
    return formatDate(time, now);
  }

  function formatDuration(durationMs: number): string {
    const unit =
      LARGER_DURATION_UNITS.find(({ lengthMs }) => durationMs >= lengthMs) ?? SECONDS_UNIT;
    return t(unit.key, { count: Math.max(0, Math.floor(durationMs / unit.lengthMs)) });
  }

  function formatSize(byteCount: number): string {
    if (byteCount >= 1e9)
      return t('format.gigabytes', { size: numberFormat.format(byteCount / 1e9) });
    if (byteCount >= 1e6)
      return t('format.megabytes', { size: numberFormat.format(byteCount / 1e6) });
    return t('format.kilobytes', { size: numberFormat.format(Math.ceil(byteCount / 1e3)) });
  }

  return {
    formatTime: (time, timeZone) =>
      formatWithOptions(time, timeZone ? { ...timeOptions, timeZone } : timeOptions),
    formatDate,
    formatDay,
    formatMonth: (time) => formatWithOptions(time, { month: 'long', year: 'numeric' }),
    formatDuration,
    formatSize,
    formatNumber: (value) => numberFormat.format(value),
  };
}
