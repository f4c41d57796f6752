import { describe, expect, it } from 'vitest';
import {
  along,
  at,
  hoursOn,
  scheduleWith,
  TUESDAY,
  visitAt,
} from '../../test/support/schedules';
import { dayOf } from './availability';
import { nextDayWithRoom, whyNoRoom } from './room';
import { freeStarts } from './slots';

describe('a day with no room', () => {
  const need = { durationMin: 60, point: along(20) };
  const holiday = {
    start: at('00:00'),
    end: at('12:00', '2027-06-17'),
    reason: 'Away',
  };

  it.each([
    ['past', [], {}, at('09:00', '2027-06-16')],
    ['day-off', [], { hours: [] }],
    ['too-long', [], { hours: hoursOn([2], ['09:00', '09:45']) }],
    ['blocked', [], { blocked: [holiday] }],
    ['too-late', [], {}, at('16:01')],
    ['booked', [visitAt('09:30', '16:30')], {}],
    ['travel', [visitAt('09:00', '15:30')], {}],
  ])('says why: %s', (reason, visits, changes, now = 0) => {
    const schedule = scheduleWith(visits, changes);
    const day = dayOf(TUESDAY, schedule);
    expect(freeStarts(day, need, schedule, now)).toEqual([]);
    expect(whyNoRoom(day, need, now)).toBe(reason);
  });

  it('offers the next day that has some, or gives up', () => {
    expect(
      nextDayWithRoom(
        TUESDAY,
        need,
        scheduleWith([], { blocked: [holiday] }),
        0,
      ),
    ).toBe('2027-06-17');
    expect(
      nextDayWithRoom('2020-01-01', need, scheduleWith(), at('08:00')),
    ).toBe(TUESDAY);
    expect(
      nextDayWithRoom(TUESDAY, need, scheduleWith([], { hours: [] }), 0),
    ).toBeNull();
  });
});
