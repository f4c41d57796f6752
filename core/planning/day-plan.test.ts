import { expect, test } from 'vitest';
import { at, planWith, visit } from '../../test/support/sample-day';
import { toIso } from '../time/calendar';
import { agendaOf, takingsOf } from './day-plan';

const morning = visit('a', '09:00-10:00', 'weir');
const noon = visit('b', '12:00-13:00', 'kiln');

test('a free gap leaves room for the buffers and the drive on', () => {
  expect(planWith([morning, noon]).free).toEqual([
    { start: at('10:15'), end: at('11:20') },
    { start: at('13:15'), end: at('18:00') },
  ]);
});

test('time that has passed is not free', () => {
  expect(planWith([morning, noon], { now: at('14:02') }).free).toEqual([
    { start: at('14:05'), end: at('18:00') },
  ]);
});

test('the agenda lists everything in order, and counts what takes time', () => {
  const plan = planWith(
    [noon, morning, visit('c', '10:30-11:00', 'chapel', { status: 'no_show' })],
    { blocked: [{ start: toIso(at('15:00')), end: toIso(at('18:00')) }] },
  );
  expect(agendaOf(plan).map((row) => row.kind)).toEqual(
    'stop free aside stop home free blocked'.split(' '),
  );
  expect(takingsOf([plan])).toEqual({ visits: 2, cents: 8000 });
});

test("last night's visit is shown aside, unless it was cancelled", () => {
  const late = { start: toIso(at('23:00', '2031-03-10')) };
  const plan = planWith([
    visit('a', '00:00-01:00', 'weir', late),
    visit('b', '00:00-01:00', 'weir', { ...late, status: 'cancelled' }),
  ]);
  expect(plan.stops).toEqual([]);
  expect(plan.asides.map(({ id }) => id)).toEqual(['a']);
});
