import fc from 'fast-check';
import { expect, test } from 'vitest';
import { minutesToClock, toIso } from './calendar';
import {
  clockMinutesOf,
  daySpan,
  instantAt,
  isTimeZone,
  localDateOf,
} from './zone';

test('09:00 stays 09:00 on the day the clocks change', () => {
  expect(toIso(instantAt('2027-03-27', 540, 'Europe/Zurich'))).toBe(
    '2027-03-27T08:00:00.000Z',
  );
  expect(toIso(instantAt('2027-03-28', 540, 'Europe/Zurich'))).toBe(
    '2027-03-28T07:00:00.000Z',
  );
});

test('a day lasts 23 or 25 hours when the clocks change', () => {
  const hours = (date) => {
    const { start, end } = daySpan(date, 'Europe/Zurich');
    return (end - start) / 3_600_000;
  };
  expect([hours('2027-03-28'), hours('2037-10-25')]).toEqual([23, 25]);
});

test('only real zone names are accepted', () => {
  expect(['UTC', 'Mars/Base', 'constructor'].map(isTimeZone)).toEqual([
    true,
    false,
    false,
  ]);
});

test('the wall clock agrees with Intl over thirty years', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('Europe/London', 'America/New_York', 'Asia/Kathmandu'),
      fc.integer({ min: Date.UTC(2012, 0), max: Date.UTC(2042, 0) }),
      (timeZone, at) => {
        const ours = `${localDateOf(at, timeZone)} ${minutesToClock(clockMinutesOf(at, timeZone))}`;
        const theirs = new Date(at).toLocaleString('sv', { timeZone });
        expect(ours).toBe(theirs.slice(0, 16));
      },
    ),
  );
});
