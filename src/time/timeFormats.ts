import { weakMapMemoize } from '@reduxjs/toolkit';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from '../i18n';
import type { Locale } from '../native/deviceServices';
import { useServices } from '../native/services';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const DAYS_PER_WEEK = 7;

export interface TimeFormats {
  /** "9:41" or "9:41 AM". */
  formatClockTime: (time: string) => string;
  /** "Jan 11, 2027". */
  formatDate: (time: string) => string;
  /** "Today", "Yesterday", "Saturday" or "Jan 4". */
  formatDay: (time: string, nowMs: number) => string;
  /** "now", "12m", "3h", "Yesterday", "Sat" or "Jan 4". */
  formatRelativeTime: (time: string, nowMs: number) => string;
}

export function useTimeFormats(): TimeFormats {
  return createTimeFormats(useServices().locale);
}

/** "12m", "3h" or "2d". */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) {
    return i18n.t('time.minutes', { count: Math.max(1, Math.floor(durationMs / MINUTE_MS)) });
  }
  return durationMs < DAY_MS
    ? i18n.t('time.hours', { count: Math.floor(durationMs / HOUR_MS) })
    : i18n.t('time.days', { count: Math.floor(durationMs / DAY_MS) });
}

/** Memoized because constructing an `Intl.DateTimeFormat` is slow on Hermes. */
export const createTimeFormats = weakMapMemoize((locale: Locale): TimeFormats => {
  const createFormatter = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(locale.languageTag, options);
    return (time: string) => formatter.format(new Date(time));
  };
  const hourCycle = locale.uses24HourClock ? 'h23' : 'h12';
  const formatClockTime = createFormatter({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock === null ? undefined : hourCycle,
  });
  const formatDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatDateWithoutYear = createFormatter({ day: 'numeric', month: 'short' });
  const formatLongWeekday = createFormatter({ weekday: 'long' });
  const formatShortWeekday = createFormatter({ weekday: 'short' });

  function formatDay(time: string, nowMs: number, formatWeekday = formatLongWeekday): string {
    const dayCount = differenceInCalendarDays(nowMs, time);
    if (dayCount <= 1) {
      return i18n.t(dayCount === 1 ? 'time.yesterday' : 'time.today');
    }
    if (dayCount < DAYS_PER_WEEK) {
      return formatWeekday(time);
    }
    return isSameYear(nowMs, time) ? formatDateWithoutYear(time) : formatDate(time);
  }

  function formatRelativeTime(time: string, nowMs: number): string {
    const elapsedMs = nowMs - Date.parse(time);
    if (elapsedMs < MINUTE_MS) {
      return i18n.t('time.now');
    }
    const isRecent = elapsedMs < HOUR_MS || differenceInCalendarDays(nowMs, time) === 0;
    return isRecent ? formatDuration(elapsedMs) : formatDay(time, nowMs, formatShortWeekday);
  }

  return { formatClockTime, formatDate, formatDay, formatRelativeTime };
});
