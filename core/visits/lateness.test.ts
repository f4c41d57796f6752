import { expect, test } from 'vitest';
import { MINUTE_MS } from '../time/calendar';
import { delayChoices } from './lateness';

test('a "running late" text never promises a time that has passed', () => {
  expect(delayChoices(0, -60 * MINUTE_MS)).toEqual([10, 15, 20, 30]);
  expect(delayChoices(0, 22 * MINUTE_MS)).toEqual([30, 35, 40, 50]);
});
