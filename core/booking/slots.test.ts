import { describe, expect, it } from 'vitest';
import {
  along,
  at,
  hoursOn,
  scheduleWith,
  TUESDAY,
  visitAt,
} from '../../test/support/schedules';
import { toIso, weekdays } from '../time/calendar';
import { dayOf, without } from './availability';
import { freeStarts } from './slots';

describe('free starts', () => {
  const hour = { durationMin: 60, point: along(25) };
  const morning = { hours: hoursOn(weekdays, ['09:00', '12:00']) };
  const startsOn = (schedule, date = TUESDAY) =>
    freeStarts(dayOf(date, schedule), hour, schedule, 0);

  it('adds the first five-minute start after a visit', () => {
    expect(
      startsOn(scheduleWith([visitAt('09:00', '10:00')], morning)),
    ).toEqual([at('10:40'), at('10:45'), at('11:00')]);
  });

  it('lets a visit move into its own time', () => {
    const visit = visitAt('09:30', '11:30');
    const schedule = scheduleWith([visit], morning);
    expect(startsOn(schedule)).toEqual([]);
    expect(startsOn(without(schedule, [visit.id]))).toHaveLength(9);
  });

  it('opens by the wall clock on the day that the clocks go forward', () => {
    expect(toIso(startsOn(scheduleWith([], morning), '2027-03-28')[0])).toBe(
      '2027-03-28T07:00:00.000Z',
    );
  });
});
