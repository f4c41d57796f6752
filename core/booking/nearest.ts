import { addDays } from '../time/calendar';
import { clockMinutesOf, instantAt, localDateOf } from '../time/zone';
import type { Stop } from '../travel/stops';
import { dayOf, type Schedule, without } from './availability';
import { minutesOf } from './ranges';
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
