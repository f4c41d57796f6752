import { describe, expect, it } from 'vitest';
import {
  at,
  scheduleWith,
  TUESDAY,
  visitAt,
  ZONE,
} from '../../test/support/schedules';
import { addDays } from '../time/calendar';
import {
  againAround,
  lastVisitOf,
  likelyCallers,
  usualIntervalDays,
} from './habits';

const now = at('12:00');
const inWeeks = (weeks) => addDays(TUESDAY, weeks * 7);
const seen = (clientId, ...weeks) =>
  weeks.map((week) =>
    visitAt('09:00', '10:00', { clientId, date: inWeeks(week) }),
  );

describe("a client's rhythm", () => {
  it('is not skewed by one holiday or a cancellation', () => {
    const [cancelled] = seen('ada', -1);
    expect(
      usualIntervalDays([
        ...seen('ada', 0, -5, -17, -22),
        { ...cancelled, status: 'cancelled' },
      ]),
    ).toBe(35);
    expect(usualIntervalDays(seen('ada', 0))).toBeNull();
  });

  it('takes services from the last visit, not the next', () => {
    const [next, last] = seen('ada', 4, -2);
    expect(lastVisitOf([next, last], now)).toBe(last);
    expect(lastVisitOf([next], now)).toBe(next);
  });

  it('books again an interval on, or as soon as possible when that is past', () => {
    const again = (history) => againAround(history[0], history, ZONE, now);
    expect(again(seen('ada', 0, -4))).toBe(inWeeks(4));
    expect(again(seen('ada', 0))).toBe(inWeeks(6));
    expect(again(seen('ada', -9))).toBeNull();
    expect(again([{ ...seen('ada', 3)[0], status: 'cancelled' }])).toBe(
      inWeeks(3),
    );
  });

  it('tells who is due from who is booked or was just seen', () => {
    const visits = [
      ...seen('due', -6, -12),
      ...seen('overdue', -9, -13),
      ...seen('booked', 1, -7, -13),
      ...seen('weekly', 0, -1),
      ...seen('gone', -40, -46),
    ];
    const historyOf = (id) => visits.filter(({ clientId }) => clientId === id);
    const { due, recent } = likelyCallers(
      { ...scheduleWith(visits), historyOf },
      now,
    );
    expect(due.map(({ clientId }) => clientId)).toEqual(['due', 'overdue']);
    expect(recent.map(({ clientId }) => clientId)).toEqual([
      'weekly',
      'booked',
    ]);
  });
});
