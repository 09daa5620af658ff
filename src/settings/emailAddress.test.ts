import { parseEmailAddress } from './emailAddress';

it.each([
  'jo.park@example.com',
  ' Jo.Park@Example.com\n',
  'mailto:jo.park@example.com',
  'Jo Park <jo.park@example.com>',
  '"Park, Jo" <jo.park@example.com>;',
  'jo.park@example.com,',
])('reads the address in %j', text => {
  expect(parseEmailAddress(text)).toBe('jo.park@example.com');
});

it.each([
  '',
  'jo',
  'jo@example',
  'jo park@example.com',
  'jo@example..com',
  'jo@example.com, noor@example.com',
  'Jo <jo@example.com>, Noor <noor@example.com>',
])('rejects %j', text => {
  expect(parseEmailAddress(text)).toBeNull();
});
