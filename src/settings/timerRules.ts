import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/formatMinutes';

export type TimerName = 'agent_delay_minutes' | 'customer_idle_minutes';

/** `min` and `max` are the server's bounds, in minutes. */
export const TIMERS: Record<TimerName, { min: number; max: number; presets: number[] }> = {
  agent_delay_minutes: { min: 1, max: 1440, presets: [2, 5, 10, 30, 60] },
  customer_idle_minutes: { min: 5, max: 10_080, presets: [30, 60, 240, 1440, 4320] },
};

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const DURATION_PATTERN = new RegExp(
  `^(?:(${NUMBER})(?:d|days?))?(?:(${NUMBER})(?:h|hrs?|hours?))?(?:(${NUMBER})(?:m|mins?|minutes?)?)?$`
);
const THOUSANDS_SEPARATOR_PATTERN = /(?<=^[1-9]\d*)[.,'](?=\d{3}$)/;

/** Reads "90", "1,440", "90 min" or "1h 30". Returns null unless it is whole minutes in range. */
export function parseTimerMinutes(text: string, timerName: TimerName): number | null {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const match = DURATION_PATTERN.exec(compactText.replace(THOUSANDS_SEPARATOR_PATTERN, ''));
  if (!match) {
    return null;
  }
  const [, days, hours, minutes] = match;
  const totalMinutes =
    parseAmount(days) * MINUTES_PER_DAY +
    parseAmount(hours) * MINUTES_PER_HOUR +
    parseAmount(minutes);
  const { min, max } = TIMERS[timerName];
  const isValid = Number.isInteger(totalMinutes) && totalMinutes >= min && totalMinutes <= max;
  return isValid ? totalMinutes : null;
}

function parseAmount(text = '0'): number {
  return Number(text.replace(',', '.'));
}
