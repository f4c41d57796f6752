import { describe, expect, it } from 'vitest';
import {
  along,
  at,
  roadDrive,
  scheduleWith,
  TUESDAY,
  visitAt,
  ZONE,
} from '../../test/support/schedules';
import { datesFrom, weekdayOf } from '../time/calendar';
import { clockMinutesOf } from '../time/zone';
import { bestTimes } from './best-times';
import { detourOf, reasonFor } from './detour';
import { startInGap } from './nearest';
import { suits } from './preferences';

const now = at('08:00', '2027-06-14');
const THURSDAY = '2027-06-17';
const wish = { durationMin: 60, point: along(20), people: [] };

describe('best times', () => {
  const neighbour = visitAt('09:00', '09:55', { date: THURSDAY, ...along(19) });
  const schedule = scheduleWith([
    visitAt('09:00', '10:00', along(-20)),
    neighbour,
  ]);

  it('leads with the day already spent nearby, straight after that visit', () => {
    const times = bestTimes(wish, schedule, now);
    expect(times[0].start).toBe(at('10:15', THURSDAY));
    expect(detourOf(times[0], wish.point, schedule)).toEqual({
      minutes: 2,
      estimated: false,
    });
    expect(reasonFor(times[0], wish.point, schedule)).toMatchObject({
      kind: 'after',
      other: { visit: neighbour },
    });
    expect(new Set(times.map((time) => time.date)).size).toBe(3);
  });

  it('knows a client who lives on the way', () => {
    const point = along(10);
    const time = bestTimes({ ...wish, point }, schedule, now).find(
      ({ date }) => date === THURSDAY,
    );
    expect(reasonFor(time, point, schedule).kind).toBe('on-the-way');
  });

  it('keeps to the days and parts of the day that suit everyone', () => {
    const people = [
      { preferredDays: [2, 5], preferredParts: [] },
      { preferredDays: [], preferredParts: ['morning'] },
    ];
    const times = bestTimes({ ...wish, people }, schedule, now);
    expect(times).toHaveLength(3);
    for (const { date, start } of times) {
      expect([2, 5]).toContain(weekdayOf(date));
      expect(clockMinutesOf(start, ZONE)).toBeLessThanOrEqual(11 * 60);
    }
    expect(suits(at('11:59'), people[1], ZONE)).toBe(true);
    expect(suits(at('12:00'), people[1], ZONE)).toBe(false);
  });

  it('fills a gap of the right size before leaving a scrap in another', () => {
    const day = [
      ['09:00', '10:00'],
      ['12:00', '13:00'],
      ['14:30', '17:00'],
    ].map(([from, to]) => visitAt(from, to, along(20)));
    expect(bestTimes(wish, scheduleWith(day), now)[0].start).toBe(at('13:15'));
  });

  it('proposes the soonest days while the diary is quiet', () => {
    const times = bestTimes(wish, scheduleWith(), now);
    expect(times.map((time) => time.date)).toEqual(datesFrom('2027-06-14', 3));
  });

  it('gives a long trip time to fill in a busy diary, but offers a day soon too', () => {
    const mondays = ['2027-06-14', '2027-06-21'].flatMap((date) =>
      ['09', '10', '11', '12', '13', '14', '15', '16'].map((hour) =>
        visitAt(`${hour}:00`, `${hour}:45`, { date }),
      ),
    );
    const times = bestTimes(wish, scheduleWith(mondays), now);
    expect(times.map((time) => time.date)).toEqual([
      '2027-06-28',
      '2027-06-25',
      THURSDAY,
    ]);
  });

  it('moves a visit to other days, at its old time where that is free', () => {
    const moving = { ...wish, movedFrom: at('10:30') };
    expect(
      bestTimes(moving, scheduleWith(), now).map((time) => time.start),
    ).toEqual(['14', '16', '17'].map((day) => at('10:30', `2027-06-${day}`)));
  });

  it('looks around a chosen date', () => {
    const times = bestTimes({ ...wish, around: '2027-08-04' }, schedule, now);
    expect(times.map((time) => time.date)).toEqual([
      '2027-08-04',
      '2027-08-03',
      '2027-08-05',
    ]);
  });

  it('proposes nothing today that cannot be reached in time', () => {
    const dates = bestTimes(wish, scheduleWith(), at('15:30')).map(
      (time) => time.date,
    );
    expect(dates).not.toContain(TUESDAY);
  });

  it('leaves slack after a drive that is only an estimate', () => {
    const drive = (from, to) => ({ ...roadDrive(from, to), estimated: true });
    const startWith = (changes) =>
      bestTimes(
        wish,
        scheduleWith([visitAt('09:00', '10:00', along(30))], changes),
        now,
      ).find(({ date }) => date === TUESDAY).start;
    expect(startWith({})).toBe(at('10:25'));
    expect(startWith({ drive })).toBe(at('10:30'));
  });

  it('claims no added driving for an address with no place', () => {
    const times = bestTimes({ ...wish, point: null }, schedule, now);
    expect(times.map((time) => detourOf(time, null, schedule))).toEqual([
      null,
      null,
      null,
    ]);
  });
});

describe('a tapped gap', () => {
  const between = (next) =>
    scheduleWith([visitAt('09:00', '10:00'), visitAt(next, '15:00')]);

  it('starts once the drive and the buffer allow', () => {
    expect(startInGap(at('10:00'), wish, between('13:00'), now)).toBe(
      at('10:35'),
    );
  });

  it('is not swapped for another gap when the visit does not fit', () => {
    expect(startInGap(at('10:00'), wish, between('11:30'), now)).toBe(
      at('10:00'),
    );
  });
});
