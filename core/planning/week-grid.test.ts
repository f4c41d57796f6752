import { expect, test } from 'vitest';
import { at, planWith, profile, visit } from '../../test/support/sample-day';
import { toIso } from '../time/calendar';
import { weekGridOf } from './week-grid';

const gridOf = (visits, options) =>
  weekGridOf([planWith(visits, options)], profile.timeZone);

test('the grid grows to hold a visit outside working hours', () => {
  const { hours, columns } = gridOf([visit('a', '07:30-08:30', 'weir')]);
  expect([hours[0].hour, hours.at(-1).hour]).toEqual([7, 18]);
  expect(columns[0].blocks).toMatchObject([{ top: 30, height: 60 }]);
  expect(columns[0].drives).toMatchObject([{ top: 20, height: 10 }]);
  expect(columns[0].working).toMatchObject([{ top: 120, height: 540 }]);
});

test('overlapping stops share one flagged block, and each block can be tapped', () => {
  const { columns } = gridOf([
    visit('a', '09:00-10:00', 'weir'),
    visit('b', '09:30-11:00', 'kiln'),
    visit('c', '14:00-14:10', 'kiln'),
  ]);
  expect(columns[0].blocks).toMatchObject([
    { top: 0, height: 180, flagged: true, visits: [{ id: 'a' }, { id: 'b' }] },
    { height: 44, flagged: false },
  ]);
});

test('a holiday fills the day and no more', () => {
  const [start, end] = ['2031-03-01', '2031-03-20'].map((date) =>
    toIso(at('12:00', date)),
  );
  const { columns, height } = gridOf([], { blocked: [{ start, end }] });
  expect(columns[0].blocked).toMatchObject([{ top: 0, height }]);
  expect(columns[0].free).toEqual([]);
});

test('visits keep to the wall clock on the day that it changes', () => {
  const date = '2031-03-30';
  const visits = [visit('a', '09:00-10:00', 'weir', { date })];
  const { hours, columns } = gridOf(visits, { date });
  expect(hours[0]).toEqual({ hour: 9, top: 0 });
  expect(columns[0].blocks).toMatchObject([{ top: 0, height: 60 }]);
});
