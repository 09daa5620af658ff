import { i18n } from '../i18n';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** "1 hour 30 minutes" or "1 h 30 min". */
export function formatMinutes(totalMinutes: number, style: 'long' | 'short'): string {
  const parts = [
    { unit: 'days', count: Math.floor(totalMinutes / MINUTES_PER_DAY) },
    { unit: 'hours', count: Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR) },
    { unit: 'minutes', count: totalMinutes % MINUTES_PER_HOUR },
  ] as const;
  return parts
    .filter(({ count }) => count > 0)
    .map(({ unit, count }) => i18n.t(`alerts.durations.${style}.${unit}`, { count }))
    .join(' ');
}
