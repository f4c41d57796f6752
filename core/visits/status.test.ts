import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../time/calendar';
import { canRevert, changeStatus } from './status';

const statuses = ['scheduled', 'done', 'cancelled', 'no_show'] as const;
const end = '2027-03-27T10:00:00.000Z';
const scheduled = { status: 'scheduled', doneAt: null, end } as const;

test('four changes of status are allowed, and no others', () => {
  const allowed = statuses.flatMap((status) =>
    statuses
      .filter(
        (next) =>
          changeStatus({ status, doneAt: end, end }, next, Date.parse(end)).ok,
      )
      .map((next) => `${status} > ${next}`),
  );
  expect(allowed).toEqual([
    'scheduled > done',
    'scheduled > cancelled',
    'scheduled > no_show',
    'done > scheduled',
  ]);
});

test('done can be reverted for 24 hours from the tap, whenever the visit was', () => {
  const taps = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(taps, fc.nat(DAY_MS - 1), (tap, wait) => {
      const done = { end, ...changeStatus(scheduled, 'done', tap).value };
      expect(Date.parse(done.doneAt)).toBe(tap);
      expect(changeStatus(done, 'scheduled', tap + wait).value).toEqual({
        status: 'scheduled',
        doneAt: null,
      });
      expect(
        changeStatus(done, 'scheduled', tap + DAY_MS + wait).errors.status,
      ).toMatch(/within 24 hours/);
    }),
  );
});

test('with no time of marking, the window runs from the end of the visit', () => {
  const done = { ...scheduled, status: 'done' } as const;
  expect(canRevert(done, Date.parse(end) + DAY_MS - 1)).toBe(true);
  expect(canRevert(done, Date.parse(end) + DAY_MS)).toBe(false);
});
