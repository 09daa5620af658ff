import { describeHours, parseTimeOfDay } from './businessHours';

describe('parseTimeOfDay', () => {
  it.each([
    ['9', '09:00'],
    ['18', '18:00'],
    ['930', '09:30'],
    ['0930', '09:30'],
    ['1830', '18:30'],
    [' 9:30 ', '09:30'],
    ['9.30', '09:30'],
    ['18h', '18:00'],
    ['18h30', '18:30'],
    ['９：３０', '09:30'],
    ['6pm', '18:00'],
    ['6:30 P.M.', '18:30'],
    ['12 am', '00:00'],
    ['12pm', '12:00'],
    ['Noon', '12:00'],
    ['24:00', '00:00'],
  ])('reads %j as %s', (text, expectedTime) => {
    expect(parseTimeOfDay(text)).toBe(expectedTime);
  });

  it.each(['', '25', '24:30', '9:60', '9:5', '13pm', '0am', '9-18', 'early'])(
    'rejects %j',
    text => {
      expect(parseTimeOfDay(text)).toBeNull();
    }
  );
});

describe('describeHours', () => {
  const locale = { languageTag: 'en-US', uses24HourClock: true, timeZone: 'UTC' };
  const hours = { tz: 'Asia/Tokyo', days: [1, 2, 3, 4, 5], from: '10:00', to: '18:00' };

  it.each([
    [{}, 'Open Mon–Fri, 10:00–18:00'],
    [{ days: [1, 3, 4, 5, 7] }, 'Open Mon, Wed–Fri, Sun, 10:00–18:00'],
    [{ days: [1, 2, 3, 4, 5, 6, 7] }, 'Open every day, 10:00–18:00'],
    [{ days: [] }, 'Closed every day'],
    [{ from: '22:00', to: '11:00' }, 'Open Mon–Fri, 22:00–11:00 the next day'],
    [{ to: '10:00' }, 'Open Mon–Fri, 24 hours from 10:00'],
  ])('describes %j', (overrides, expectedText) => {
    expect(describeHours({ ...hours, ...overrides }, locale)).toBe(expectedText);
  });

  it('follows a 12-hour clock', () => {
    expect(describeHours(hours, { ...locale, uses24HourClock: false })).toMatch(/6:00\sPM$/);
  });
});
