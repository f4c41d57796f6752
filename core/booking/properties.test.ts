import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  along,
  hoursOn,
  scheduleWith,
  visitAt,
} from '../../test/support/schedules';
import { scanStarts, scanWorks } from '../../test/support/slot-scan';
import {
  addDays,
  MINUTE_MS,
  minutesToClock,
  toIso,
  weekdayOf,
} from '../time/calendar';
import { instantAt, localDateOf } from '../time/zone';
import { bookingPairs, pairKey, routePairs } from '../travel/pairs';
import { routeOf } from '../travel/route';
import { stopsOf } from '../travel/stops';
import { dayOf } from './availability';
import { bestTimes } from './best-times';
import { detourOf } from './detour';
import { nearestStart } from './nearest';
import { freeStarts, openingsOf, quarterHoursIn, STEP_MS } from './slots';
import { warningsFor } from './warnings';

// Days on which the clocks change, with the wall-clock minutes skipped or
// repeated, and ordinary days in zones with odd offsets.
const days = [
  ['Europe/Zurich', '2027-03-28', 120, 180],
  ['Europe/Zurich', '2027-10-31', 120, 180],
  ['America/New_York', '2027-03-14', 120, 180],
  ['America/New_York', '2027-11-07', 60, 120],
  ['Australia/Lord_Howe', '2027-10-03', 120, 150],
  ['America/Santiago', '2024-09-08', 0, 60],
  ['America/Santiago', '2024-04-06', 1380, 1440],
  ['Asia/Kathmandu', '2027-06-15', 0, 0],
  ['Pacific/Kiritimati', '2027-12-31', 0, 0],
  ['Pacific/Pago_Pago', '2028-02-29', 0, 0],
];

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const minutes = (min, max) =>
  fc.oneof(
    between(min, max),
    between(min / 5, max / 5).map((n) => n * 5),
  );
const place = fc.option(between(0, 6).map(along), { freq: 8 });
const period = (longest) => fc.tuple(minutes(-240, 1500), minutes(5, longest));

/** One-way streets: the drive back takes a different time. */
const drive = (from, to) => ({
  distanceM: 1000,
  durationS: Math.abs(from.lng - to.lng) * (from.lng < to.lng ? 310 : 200),
  estimated: false,
});

const diaries = fc
  .record({
    day: fc.constantFrom(...days),
    shift: fc.constantFrom(0, 0, 0, -1, 1),
    ranges: fc.array(fc.tuple(minutes(-60, 1300), minutes(65, 720)), {
      minLength: 1,
      maxLength: 4,
    }),
    blocked: fc.array(period(400), { maxLength: 2 }),
    visits: fc.array(
      fc.tuple(
        period(150),
        place,
        fc.constantFrom(
          'scheduled',
          'scheduled',
          'done',
          'cancelled',
          'no_show',
        ),
      ),
      { maxLength: 9 },
    ),
    bufferMin: between(0, 60),
    need: fc.record({ durationMin: minutes(5, 150), point: place }),
    now: minutes(-1500, 900),
  })
  .map((made) => {
    const [timeZone, changeDate, changeFrom, changeTo] = made.day;
    const date = addDays(changeDate, made.shift);
    const instant = (minute) =>
      instantAt(date, 0, timeZone) + minute * MINUTE_MS;
    const span = ([start, length]) => ({
      start: instant(start),
      end: instant(start + length),
    });
    // Hours may run through a clock change. Opening in the middle of one has
    // no single meaning, so it is left to the tests of time zones.
    const clock = (minute) =>
      minutesToClock(
        changeFrom < minute && minute < changeTo
          ? changeTo
          : Math.max(0, Math.min(minute, 1440)),
      );
    const visits = made.visits.map(([when, point, status]) => ({
      ...visitAt('09:00', '10:00', { status, lat: null, lng: null, ...point }),
      start: toIso(span(when).start),
      end: toIso(span(when).end),
    }));
    const schedule = scheduleWith(visits, {
      timeZone,
      drive,
      bufferMin: made.bufferMin,
      blocked: made.blocked.map(span),
      hours: hoursOn(
        [weekdayOf(date)],
        ...made.ranges.map(([start, length]) => [
          clock(start),
          clock(start + length),
        ]),
      ),
    });
    const day = dayOf(date, schedule);
    return {
      date,
      day,
      visits,
      schedule,
      need: made.need,
      now: instant(made.now),
    };
  });

const always = (check, numRuns = 300) =>
  fc.assert(fc.property(diaries, check), { numRuns });

describe('on any diary', () => {
  it('finds exactly the slots that a minute-by-minute scan finds', () => {
    let found = 0;
    always((diary) => {
      const { day, need, schedule, now } = diary;
      const slots = quarterHoursIn(openingsOf(day, need, schedule, now));
      expect(slots).toEqual(scanStarts(diary));
      found += slots.length;
    }, 600);
    expect(found).toBeGreaterThan(3000);
  });

  it('offers no time that raises a warning, or a red flag once saved', () => {
    always((diary) => {
      const { date, day, need, schedule, now } = diary;
      const best = bestTimes({ ...need, people: [] }, schedule, now).filter(
        (time) => time.date === date,
      );
      const offered = freeStarts(day, need, schedule, now);
      expect(offered).toEqual(
        expect.arrayContaining(best.map((time) => time.start)),
      );

      for (const start of offered) {
        const end = start + need.durationMin * MINUTE_MS;
        expect(scanWorks(start, diary)).toBe(true);
        expect(
          warningsFor({ start, end, point: need.point }, schedule),
        ).toEqual([]);

        const saved = visitAt('09:00', '10:00', {
          lat: null,
          lng: null,
          ...need.point,
          start: toIso(start),
          end: toIso(end),
        });
        const { legs } = routeOf(
          stopsOf([...day.stays.map((stay) => stay.visit), saved]),
          schedule,
        );
        const own = legs.filter(({ from, to }) =>
          [from, to].some((stop) => stop?.visits.includes(saved)),
        );
        expect(own.filter((leg) => leg.conflict)).toEqual([]);
      }
    });
  });

  it('warns of every time that the scan rules out', () => {
    always((diary) => {
      const { day, need, schedule } = diary;
      for (
        let start = day.span.start;
        start < day.span.end;
        start += 37 * MINUTE_MS
      ) {
        const end = start + need.durationMin * MINUTE_MS;
        const quiet =
          warningsFor({ start, end, point: need.point }, schedule).length === 0;
        expect(quiet).toBe(scanWorks(start, { ...diary, now: 0 }));
      }
    });
  });

  it('finds the nearest time that works', () => {
    always((diary) => {
      const { date, need, schedule, now } = diary;
      const wanted = instantAt(date, 13 * 60, schedule.timeZone);
      const nearest = nearestStart(wanted, need, schedule, now);
      const starts = scanStarts(diary, STEP_MS);
      if (starts.length === 0) {
        expect(
          nearest === null || localDateOf(nearest, schedule.timeZone) > date,
        ).toBe(true);
      } else {
        expect(starts).toContain(nearest);
        expect(Math.abs(nearest - wanted)).toBe(
          Math.min(...starts.map((start) => Math.abs(start - wanted))),
        );
      }
    }, 150);
  });

  it('asks for every drive that slots and the route look up', () => {
    always(({ day, need, schedule, now }) => {
      const knowing = (pairs) => ({
        ...schedule,
        drive(from, to) {
          expect(pairs.map(pairKey)).toContain(pairKey({ from, to }));
          return drive(from, to);
        },
      });
      const booking = knowing(
        bookingPairs(need.point, [day.stays], schedule.home),
      );
      for (const opening of openingsOf(day, need, booking, now))
        detourOf(opening, need.point, booking);

      const stops = stopsOf(day.stays.map((stay) => stay.visit));
      routeOf(stops, knowing(routePairs(stops, schedule.home)));
    });
  });
});
