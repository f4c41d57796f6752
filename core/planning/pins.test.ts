import { expect, test } from 'vitest';
import { places } from '../../test/stand-ins/geography';
import { planWith, visit } from '../../test/support/sample-day';
import { roundMapOf } from './pins';

const { route } = planWith([
  visit('a', '09:00-10:00', null),
  visit('b', '11:00-12:00', 'weir'),
  visit('c', '12:10-13:00', 'kiln'),
]);

test('a stop with no place has no pin or line, and the others keep their numbers', () => {
  expect(roundMapOf(route, places.home)).toMatchObject({
    pins: [{ number: 0 }, { number: 2 }, { number: 3 }],
    links: [
      { from: 2, to: 0, kind: 'home' },
      { from: 1, to: 2, kind: 'flagged' },
    ],
  });
});

test('a home base with no place is left out', () => {
  expect(roundMapOf(route, null).links).toEqual([
    { from: 0, to: 1, kind: 'flagged' },
  ]);
});
