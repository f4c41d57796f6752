import { addDays } from '../time/calendar';
import { clockMinutesOf, instantAt, localDateOf } from '../time/zone';
import { doubting } from '../travel/rule';
import type { Stop } from '../travel/stops';
import { dayOf, type Schedule, without } from './availability';
import { minutesOf, rangeAt } from './ranges';
import { type Need, openingsOf, STEP_MS } from './slots';

/** How far a search for room looks before it gives up. */
export const SEARCH_DAYS = 120;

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
  const first = localDateOf(Math.max(wanted, now), timeZone);
  const clock = clockMinutesOf(wanted, timeZone);

  for (let offset = 0; offset < SEARCH_DAYS; offset++) {
    const day = dayOf(addDays(first, offset), schedule);
    const target = instantAt(day.date, clock, timeZone);
    const mark = Math.round(target / STEP_MS) * STEP_MS;
    const [nearest] = openingsOf(day, need, schedule, now)
      .map(({ earliest, latest }) => Math.min(Math.max(mark, earliest), latest))
      .sort((a, b) => Math.abs(a - target) - Math.abs(b - target) || b - a);
    if (nearest !== undefined) return nearest;
  }
  return null;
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
