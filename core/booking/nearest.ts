import { addDays, type LocalDate } from '../time/calendar';
import { clockMinutesOf, instantAt, localDateOf } from '../time/zone';
import { doubting } from '../travel/rule';
import type { Stop } from '../travel/stops';
import { dayOf, type Schedule, without } from './availability';
import { minutesOf, rangeAt } from './ranges';
import { type Need, type Opening, openingsOf, STEP_MS } from './slots';

/** How far a search for room looks before it gives up. */
export const SEARCH_DAYS = 120;

/** The same time on the wall clock, whatever the clocks do in between. */
export const sameTimeOn = (date: LocalDate, start: number, timeZone: string) =>
  instantAt(date, clockMinutesOf(start, timeZone), timeZone);

/** The first day from `first` on where the stop fits, by the test `enough`. */
export function firstRoom(
  first: LocalDate,
  need: Need,
  schedule: Schedule,
  now: number,
  enough = (openings: Opening[]) => openings.length > 0,
) {
  let hoursSuffice = false;
  // Hours repeat weekly: what no day's hours can hold in a week, none ever will.
  for (let offset = 0; offset < (hoursSuffice ? SEARCH_DAYS : 8); offset++) {
    const day = dayOf(addDays(first, offset), schedule);
    const openings = openingsOf(day, need, schedule, now);
    if (enough(openings)) return { date: day.date, openings };
    hoursSuffice ||= day.working.some(
      (range) => minutesOf(range) >= need.durationMin,
    );
  }
  return null;
}

/**
 * The start nearest to `wanted` that raises no warning, on a five-minute mark:
 * on the same day if it has room, else at about that time on the next that has.
 */
export function nearestStart(
  wanted: number,
  need: Need,
  schedule: Schedule,
  now: number,
) {
  const { timeZone } = schedule;
  const room = firstRoom(
    localDateOf(Math.max(wanted, now), timeZone),
    need,
    schedule,
    now,
  );
  if (!room) return null;

  const target = sameTimeOn(room.date, wanted, timeZone);
  const mark = Math.round(target / STEP_MS) * STEP_MS;
  return room.openings
    .map(({ earliest, latest }) => Math.min(Math.max(mark, earliest), latest))
    .reduce((a, b) => (Math.abs(a - target) < Math.abs(b - target) ? a : b));
}

/** The nearest time that works for a stop that is already booked. */
export const nearestStartFor = (stop: Stop, schedule: Schedule, now: number) =>
  nearestStart(
    stop.start,
    { durationMin: minutesOf(stop), point: stop.point },
    without(
      schedule,
      stop.visits.map((visit) => visit.id),
    ),
    now,
  );

/**
 * Where to start in the free gap that was tapped at `tapped`, once the drive is
 * known. If the stop does not fit there, it stays put and gets its warnings.
 */
export function startInGap(
  tapped: number,
  need: Need,
  schedule: Schedule,
  now: number,
) {
  const { gaps } = dayOf(localDateOf(tapped, schedule.timeZone), schedule);
  const gap = rangeAt(tapped, gaps);
  if (!gap) return tapped;
  for (const view of [doubting(schedule), schedule]) {
    const start = nearestStart(tapped, need, view, Math.max(now, gap.start));
    if (start !== null && start < gap.end) return start;
  }
  return tapped;
}
