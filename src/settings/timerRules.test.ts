import fc from 'fast-check';

import { formatMinutes } from '../time/formatMinutes';
import { parseTimerMinutes, TIMERS } from './timerRules';

it.each([
  ['10', 10],
  [' 10 ', 10],
  ['010', 10],
  ['１０', 10],
  ['1,440', 1440],
  ['1.440', 1440],
  ['1 440', 1440],
  ['90 min', 90],
  ['2H', 120],
  ['1.5 hours', 90],
  ['1,5h', 90],
  ['1h 30', 90],
  ['1 day', 1440],
])('reads %j as %d minutes', (text, expectedMinutes) => {
  expect(parseTimerMinutes(text, 'agent_delay_minutes')).toBe(expectedMinutes);
});

it.each(['', 'soon', '-5', '2.5', '1e3', '0,500', '10 seconds'])('rejects %j', text => {
  expect(parseTimerMinutes(text, 'agent_delay_minutes')).toBeNull();
});

it.each([
  ['agent_delay_minutes', 1, 1440],
  ['customer_idle_minutes', 5, 10_080],
])('limits %s to the range from %d to %d', (timerName, min, max) => {
  const results = [min - 1, min, max, max + 1].map(minutes =>
    parseTimerMinutes(String(minutes), timerName)
  );

  expect(results).toEqual([null, min, max, null]);
});

it('reads back every duration that the app displays', () => {
  fc.assert(
    fc.property(
      fc.integer(TIMERS.customer_idle_minutes),
      fc.constantFrom('long', 'short'),
      (minutes, style) => {
        const text = formatMinutes(minutes, style);
        expect(parseTimerMinutes(text, 'customer_idle_minutes')).toBe(minutes);
      }
    ),
    { seed: 1 }
  );
});
