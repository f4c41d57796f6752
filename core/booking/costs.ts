// How best times weighs one slot against another. The figures were tuned with
// the `driving` benchmark; run it after changing any.
import { driveMinutes, type Point } from '../places/point';
import { MINUTE_MS } from '../time/calendar';
import { driveBetween, type Travel } from '../travel/rule';
import type { Day } from './availability';
import { detourOf } from './detour';
import type { Need, Opening } from './slots';

/** What each drawback counts for, in minutes of driving. */
export const COST = {
  emptyDay: 10,
  /** Of an empty day's round trip. Later visits nearby will share the rest. */
  emptyDayShare: 0.15,
  /** On top of that, for a day so close that no other caller will join it. */
  unsharedTrip: 0.6,
  apart: 0.25,
  /** These two matter as far as the day has still to fill. */
  apartWhileFilling: 0.5,
  hourOfLongTrip: 0.7,
  unknownDrive: 12,
  scrapMinute: 0.1,
  minuteOfWaiting: 0.005,
  minuteOffCentre: 0.003,
  minuteFromOldTime: 0.01,
  dayOfWaiting: 0.1,
  dayFromTarget: 2,
  pastPreferredPart: 60,
  restingOnEstimate: 5,
};

/** A gap shorter than a quick cut and the drive to it cannot be sold. */
const USEFUL_GAP_MIN = 40;
const NEIGHBOUR_REACH = 3;

/** How likely other callers are to join a day. Both run from 0 to 1. */
export interface Outlook {
  /** How far off the day is, and so how long it has to fill. */
  filling: number;
  /** How full the diary is. In a quiet one, waiting for company is no use. */
  demand: number;
}

/** The drive out from home, or nothing if that is not known. */
export function minutesOut(point: Point | null, travel: Travel) {
  const drive = driveBetween(travel.home, point, travel);
  return drive ? driveMinutes(drive) : 0;
}

/**
 * Added driving alone would fill each day with whoever calls next. So a day is
 * also kept to one neighbourhood, and a long trip to those who live far out.
 */
export function drivingCost(
  day: Day,
  opening: Opening,
  { point, durationMin }: Need,
  travel: Travel,
  { filling, demand }: Outlook,
) {
  const detourMin = detourOf(opening, point, travel)?.minutes;
  if (day.stays.length === 0) {
    const share =
      COST.emptyDayShare + COST.unsharedTrip * demand * (1 - filling);
    return COST.emptyDay + share * (detourMin ?? 2 * COST.unknownDrive);
  }

  const stops = day.stays.map((stay) => stay.point);
  const drives = stops
    .flatMap((stop) => driveBetween(stop, point, travel) ?? [])
    .map(driveMinutes);
  if (drives.length === 0) return COST.unknownDrive;

  const nearest = Math.min(...drives);
  const mean = drives.reduce((a, b) => a + b) / drives.length;
  // Next door to one stop is near enough, however far the others lie.
  const apartMin = Math.min(mean, NEIGHBOUR_REACH * nearest);
  // Someone near home is on the way on any day, and need not use up this one.
  const nearerHomeMin = Math.max(
    0,
    ...stops.map(
      (stop) => minutesOut(stop, travel) - minutesOut(point, travel),
    ),
  );
  const hours = (durationMin + travel.bufferMin) / 60;
  return (
    (detourMin ?? nearest) +
    (COST.apart + filling * COST.apartWhileFilling) * apartMin +
    filling * COST.hourOfLongTrip * hours * nearerHomeMin
  );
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
