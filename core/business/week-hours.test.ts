import fc from 'fast-check';
import { expect, test } from 'vitest';
import { validateFields } from '../records/validate';
import {
  rowsFromWeek,
  weekFromRows,
  weekProblem,
  withAnotherShift,
} from './week-hours';

test('a second shift first makes a lunch break', () => {
  const week = { 2: withAnotherShift([{ start: 540, end: 1440 }]) };
  expect(rowsFromWeek(week)).toEqual([
    { weekday: 2, start: '09:00', end: '12:00' },
    { weekday: 2, start: '13:00', end: '24:00' },
  ]);
  expect(weekFromRows(rowsFromWeek(week).reverse())).toMatchObject(week);
});

test('added shifts can always be stored', () => {
  fc.assert(
    fc.property(
      fc.nat(1435),
      fc.nat(1440),
      fc.nat(6),
      (start, length, more) => {
        let shifts = [{ start, end: Math.min(start + 5 + length, 1440) }];
        for (let added = 0; added < more; added++)
          shifts = withAnotherShift(shifts);
        for (const row of rowsFromWeek({ 1: shifts })) {
          expect(validateFields('working-hours', row).ok).toBe(true);
        }
      },
    ),
  );
});

test('a week with no work, or a shift that runs backwards, is refused', () => {
  expect(weekProblem({ 1: [] })).toMatch(/at least one/);
  expect(weekProblem({ 1: [{ start: 600, end: 540 }] })).toMatch(/Mend/);
});
