import { createTimeFormats, formatDuration, MINUTE_MS } from './timeFormats';

const LOCALE = { languageTag: 'en-US', uses24HourClock: null, timeZone: 'UTC' };
/** Times without an offset are local, so the tests pass in any time zone. */
const NOW_MS = Date.parse('2027-01-11T09:30');
const { formatDay, formatRelativeTime } = createTimeFormats(LOCALE);

it.each([
  ['2027-01-11T09:31', 'now'],
  ['2027-01-11T09:29:01', 'now'],
  ['2027-01-11T09:18', '12m'],
  ['2027-01-11T00:00', '9h'],
  ['2027-01-10T23:59', 'Yesterday'],
  ['2027-01-05T12:00', 'Tue'],
  ['2027-01-04T12:00', 'Jan 4'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('formats the relative time of %s as %s', (time, expected) => {
  expect(formatRelativeTime(time, NOW_MS)).toBe(expected);
});

it('counts minutes across midnight', () => {
  expect(formatRelativeTime('2027-01-10T23:55', Date.parse('2027-01-11T00:05'))).toBe('10m');
});

it.each([
  ['2027-01-11T00:00', 'Today'],
  ['2027-01-12T00:00', 'Today'],
  ['2027-01-09T12:00', 'Saturday'],
])('formats the day of %s as %s', (time, expected) => {
  expect(formatDay(time, NOW_MS)).toBe(expected);
});

it.each([
  ['en-US', null, /^9:05\sPM$/],
  ['en-US', true, /^21:05$/],
  ['en-GB', null, /^21:05$/],
  ['en-GB', false, /^9:05\spm$/],
])('formats the clock in %s with uses24HourClock=%s', (languageTag, uses24HourClock, expected) => {
  const { formatClockTime } = createTimeFormats({ ...LOCALE, languageTag, uses24HourClock });

  expect(formatClockTime('2027-01-11T21:05')).toMatch(expected);
});

it.each([
  [0, '1m'],
  [59, '59m'],
  [60, '1h'],
  [24 * 60, '1d'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});
