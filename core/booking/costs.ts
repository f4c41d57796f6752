// How best times weighs one slot against another. The figures were tuned with
// the `driving` benchmark; run it after changing any.
import { driveMinutes, type Point } from '../places/point';
import { MINUTE_MS } from '../time/calendar';
import { driveBetween, type Travel } from '../travel/rule';
import type { Day } from './availability';
import { detourOf } from './detour';
import type { Opening } from './slots';

/** What each drawback counts for, in minutes of driving. */
export const COST = {
  emptyDay: 3,
  /** Of an empty day's round trip. Later visits nearby will share the rest. */
  emptyDayShare: 0.4,
  unknownDrive: 12,
  scrapMinute: 0.1,
  minuteOfWaiting: 0.01,
  minuteOffCentre: 0.003,
  dayOfWaiting: 0.1,
  dayFromTarget: 2,
  pastPreferredPart: 60,
  restingOnEstimate: 5,
};

/** A gap shorter than a quick cut and the drive to it cannot be sold. */
const USEFUL_GAP_MIN = 40;
const NEIGHBOUR_REACH = 3;

/**
 * Added driving alone would fill each day with whoever calls next. Counting the
 * distance to the day's other stops too keeps a day to one neighbourhood.
 */
export function drivingCost(
  day: Day,
  opening: Opening,
  point: Point | null,
  travel: Travel,
) {
  const detourMin = detourOf(opening, point, travel)?.minutes;
  if (day.stays.length === 0) {
    return (
      COST.emptyDay + COST.emptyDayShare * (detourMin ?? 2 * COST.unknownDrive)
    );
  }

  const drives = day.stays
    .flatMap((stay) => driveBetween(stay.point, point, travel) ?? [])
    .map(driveMinutes);
  if (drives.length === 0) return COST.unknownDrive;
  const nearest = Math.min(...drives);
  const mean = drives.reduce((a, b) => a + b) / drives.length;
  // Next door to one stop is near enough, however far the others lie.
  return (detourMin ?? nearest) + Math.min(mean, NEIGHBOUR_REACH * nearest);
}

/** Favours a start that leaves either no idle time or enough for a visit. */
export function placingCost(
  start: number,
  opening: Opening,
  bufferMin: number,
) {
  const before = (start - opening.earliest) / MINUTE_MS;
  const after = (opening.latest - start) / MINUTE_MS;
  const scraps = [before, after].filter(
    (minutes) => minutes < USEFUL_GAP_MIN + bufferMin,
  );
  const wasted = COST.scrapMinute * scraps.reduce((a, b) => a + b, 0);

  // A day's first visit goes in the middle, so that later ones can be put on
  // the way out and on the way home.
  if (!opening.previous && !opening.next) {
    return wasted + COST.minuteOffCentre * Math.abs(before - after);
  }
  const waitMin = Math.min(
    opening.previous ? before : Infinity,
    opening.next ? after : Infinity,
  );
  return wasted + COST.minuteOfWaiting * waitMin;
}
