import type { TimeZone } from '../api/settingsApi';
import { foldText } from '../search/textMatching';
import { MINUTES_PER_HOUR } from '../time/formatMinutes';

/** "America/New_York" becomes "New York". */
export function formatCity(timeZoneName: string): string {
  return timeZoneName.slice(timeZoneName.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "UTC", "UTC+1" or "UTC-3:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** Matches part of a name, such as "são paulo", or a whole offset, such as "GMT+05:30". */
export function searchTimeZones(timeZones: TimeZone[], query: string): TimeZone[] {
  const offsetMinutes = parseUtcOffset(query);
  const foldedQuery = foldName(query);
  return timeZones.filter(({ name, utc_offset_minutes }) =>
    offsetMinutes === null
      ? foldName(name).includes(foldedQuery)
      : utc_offset_minutes === offsetMinutes
  );
}

function parseUtcOffset(text: string): number | null {
  const match = /^(?:utc|gmt)?([+\-−])(\d\d??):?(\d\d)?$/i.exec(text.replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes = '0'] = match;
  return (sign === '+' ? 1 : -1) * (Number(hours) * MINUTES_PER_HOUR + Number(minutes));
}

/** Removes case, accents, spaces and punctuation. */
function foldName(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{N}]/gu, '');
}
