import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  at,
  planWith,
  scheduleWith,
  visit,
} from '../../test/support/sample-day';
import { minutesToClock } from '../time/calendar';
import { moveStop } from '../travel/move';
import { fixFor } from './fix';

const first = visit('a', '10:00-11:00', 'weir');
const second = visit('b', '11:30-12:00', 'kiln');

function fixOf(visits, now = 0) {
  const fix = fixFor(planWith(visits).route.legs[1], scheduleWith(visits), now);
  return fix && [fix.stop.visits[0].id, fix.start];
}

test('the later stop moves by the minutes that are short', () => {
  expect(fixOf([first, second])).toEqual(['b', at('11:40')]);
});

test('the earlier stop moves when that is the smaller move', () => {
  const visits = [first, second, visit('c', '12:15-15:00', 'kiln')];
  expect(fixOf(visits)).toEqual(['a', at('09:50')]);
  expect(fixOf(visits, at('10:05'))).toEqual(['b', at('15:15')]);
});

test('what is over or done is not moved', () => {
  expect(fixOf([first, second], at('12:00'))).toBeNull();
  const done = [first, second].map((one) => ({ ...one, status: 'done' }));
  expect(fixOf(done)).toBeNull();
});

test('a moved stop has no flag on either side', () => {
  const anyVisit = fc.tuple(
    fc.integer({ min: 540, max: 1000 }),
    fc.integer({ min: 10, max: 80 }),
    fc.constantFrom('weir', 'kiln', 'larch', null),
  );
  fc.assert(
    fc.property(fc.array(anyVisit, { minLength: 2, maxLength: 6 }), (rows) => {
      const visits = rows.map(([start, minutes, place], index) => {
        const times = [start, start + minutes].map(minutesToClock).join('-');
        return visit(String(index), times, place);
      });
      const leg = planWith(visits).route.legs.find((one) => one.conflict);
      fc.pre(!!leg);
      const { stop, start } = fixFor(leg, scheduleWith(visits), 0);
      const [{ id, fields }] = moveStop(stop.visits, start);
      const after = visits.map((v) => (v.id === id ? { ...v, ...fields } : v));
      const flagged = planWith(after)
        .route.legs.filter((one) => one.conflict)
        .flatMap((one) => [one.from.visits[0].id, one.to.visits[0].id]);
      expect(flagged).not.toContain(id);
    }),
  );
});
