import { formatUtcOffset, searchTimeZones } from './timeZones';

const TIME_ZONES = [
  { name: 'America/New_York', utc_offset_minutes: -300 },
  { name: 'America/Sao_Paulo', utc_offset_minutes: -180 },
  { name: 'Asia/Kolkata', utc_offset_minutes: 330 },
  { name: 'Australia/Sydney', utc_offset_minutes: 660 },
  { name: 'Europe/Berlin', utc_offset_minutes: 60 },
];

it.each([
  ['new york', 'America/New_York'],
  [' São Paulo', 'America/Sao_Paulo'],
  ['europe/ber', 'Europe/Berlin'],
  ['UTC+1', 'Europe/Berlin'],
  ['+11', 'Australia/Sydney'],
  ['gmt +05:30', 'Asia/Kolkata'],
  ['-0500', 'America/New_York'],
])('finds %j', (query, expectedName) => {
  expect(searchTimeZones(TIME_ZONES, query).map(({ name }) => name)).toEqual([expectedName]);
});

it.each([
  [0, 'UTC'],
  [60, 'UTC+1'],
  [-210, 'UTC-3:30'],
])('formats an offset of %d minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});
