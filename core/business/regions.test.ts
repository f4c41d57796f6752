import { expect, test } from 'vitest';
import { guessRegion, regionIn } from './regions';

test.each([
  [
    ['GB', 'Europe/London', null],
    ['GB', 'Europe/London', 'GBP'],
  ],
  [
    ['US', 'Europe/Zurich', 'USD'],
    ['CH', 'Europe/Zurich', 'CHF'],
  ],
  [
    ['LI', 'Europe/Zurich', null],
    ['LI', 'Europe/Zurich', 'CHF'],
  ],
  [
    ['US', 'UTC', null],
    ['US', 'UTC', 'USD'],
  ],
  [
    ['419', 'GMT+03:00', null],
    [null, 'UTC', 'EUR'],
  ],
])('a phone set to %j gives %j', ([country, timeZone, currency], expected) => {
  expect(Object.values(guessRegion({ country, timeZone, currency }))).toEqual(
    expected,
  );
});

test('choosing a country brings its zone and currency', () => {
  const from = { country: 'GB', timeZone: 'Europe/London', currency: 'GBP' };
  expect(regionIn('FR', from)).toEqual({
    country: 'FR',
    timeZone: 'Europe/Paris',
    currency: 'EUR',
  });
});
