import type { BusinessHours } from '../api/settingsApi';
import { i18n } from '../i18n';
import type { Locale } from '../native/deviceServices';
import { createTimeFormats } from '../time/timeFormats';

/** ISO weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
type Weekday = (typeof WEEKDAYS)[number];

const TIME_PATTERN = /^(\d{1,2}?)(?:[:.,h]?([0-5]\d)|h)?(?:([ap])\.?(?:m\.?)?)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['midnight', '00:00'],
]);

/** Reads "9", "0930", "9.30", "18h", "6 pm" or "noon" as "HH:MM". Returns null for other text. */
export function parseTimeOfDay(text: string): string | null {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const match = TIME_PATTERN.exec(compactText);
  if (!match) {
    return NAMED_TIMES.get(compactText) ?? null;
  }
  const [, hourText, minuteText = '00', meridiem] = match;
  const hour = convertTo24Hours(Number(hourText), meridiem);
  if (hour === 24 && minuteText === '00') {
    return '00:00';
  }
  return hour === null || hour > 23 ? null : `${String(hour).padStart(2, '0')}:${minuteText}`;
}

/** "Open Mon–Fri, 9:00–18:00", in the phone's clock format. */
export function describeHours({ days, from, to }: BusinessHours, locale: Locale): string {
  if (days.length === 0) {
    return i18n.t('settings.hours.alwaysClosed');
  }
  // A date-time without an offset is local, so formatting it keeps the time of day.
  const formatTime = (time: string) =>
    createTimeFormats(locale).formatClockTime(`2001-01-01T${time}:00`);
  const values = { days: formatDays(days), from: formatTime(from), to: formatTime(to) };
  if (from === to) {
    return i18n.t('settings.hours.allDaySummary', values);
  }
  const isOvernight = to < from && to !== '00:00';
  return i18n.t(isOvernight ? 'settings.hours.overnightSummary' : 'settings.hours.summary', values);
}

export function formatWeekday(day: number): string {
  return i18n.t(`settings.hours.weekdays.day${day as Weekday}`);
}

/** Joins consecutive days into ranges: "Mon–Wed, Fri". */
function formatDays(days: number[]): string {
  if (days.length === WEEKDAYS.length) {
    return i18n.t('settings.hours.everyDay');
  }
  const firstDays = WEEKDAYS.filter(day => days.includes(day) && !days.includes(day - 1));
  const lastDays = WEEKDAYS.filter(day => days.includes(day) && !days.includes(day + 1));
  return firstDays
    .map((firstDay, index) => {
      const lastDay = lastDays[index] ?? firstDay;
      return (firstDay === lastDay ? [firstDay] : [firstDay, lastDay]).map(formatWeekday).join('–');
    })
    .join(', ');
}

function convertTo24Hours(hour: number, meridiem: string | undefined): number | null {
  if (meridiem === undefined) {
    return hour;
  }
  return hour >= 1 && hour <= 12 ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : null;
}
