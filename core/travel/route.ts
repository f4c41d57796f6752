import { intersect, minutesOf, overlaps } from '../booking/ranges';
import { type Drive, driveMinutes } from '../places/point';
import { MINUTE_MS } from '../time/calendar';
import {
  type Conflict,
  driveBetween,
  passageBetween,
  type Travel,
} from './rule';
import { lastToEnd, type Stop } from './stops';

/** The way to a stop. */
export interface Leg {
  /** Null for the first leg, which starts from home and is never flagged. */
  from: Stop | null;
  to: Stop;
  /** Null when either end has no coordinates. */
  drive: Drive | null;
  /** The last moment to set off and arrive on time, if the drive is known. */
  leaveBy: number | null;
  /** The red flag. Overlapping stops always have one. */
  conflict: Conflict | null;
  /** The minutes that the two stops share, or 0. */
  overlapMin: number;
}

export interface DrivingTotal {
  distanceM: number;
  /** The sum of the legs' whole minutes, as the rows show them. */
  minutes: number;
  /** At least one leg is an estimate. */
  estimated: boolean;
  /** At least one leg is unknown, and left out. */
  partial: boolean;
}

export interface Route {
  /** One for each stop, in order. */
  legs: Leg[];
  /** Leaves out the drive home. */
  total: DrivingTotal;
  /** Null on a day with no stops. */
  wayHome: { from: Stop; drive: Drive | null; homeBy: number | null } | null;
}

function legTo(to: Stop, from: Stop | null, travel: Travel): Leg {
  const { drive, conflict } = from
    ? passageBetween(from, to, travel)
    : { drive: driveBetween(travel.home, to.point, travel), conflict: null };
  return {
    from,
    to,
    drive,
    leaveBy: drive && to.start - driveMinutes(drive) * MINUTE_MS,
    conflict,
    overlapMin: from && overlaps(from, to) ? minutesOf(intersect(from, to)) : 0,
  };
}

/** The driving of any legs: a day's, or a week's. */
export function totalOf(legs: readonly Pick<Leg, 'drive'>[]): DrivingTotal {
  const known = legs.flatMap((leg) => leg.drive ?? []);
  return {
    distanceM: known.reduce((sum, drive) => sum + drive.distanceM, 0),
    minutes: known.reduce((sum, drive) => sum + driveMinutes(drive), 0),
    estimated: known.some((drive) => drive.estimated),
    partial: known.length < legs.length,
  };
}

function wayHomeFrom(from: Stop, travel: Travel) {
  const drive = driveBetween(from.point, travel.home, travel);
  const homeBy = drive && from.end + driveMinutes(drive) * MINUTE_MS;
  return { from, drive, homeBy };
}

/** The driving of one day, given `stopsOf` the visits that start on it. */
export function routeOf(stops: readonly Stop[], travel: Travel): Route {
  const legs = stops.map((stop, index) =>
    legTo(stop, lastToEnd(stops.slice(0, index)), travel),
  );
  const last = lastToEnd(stops);
  return {
    legs,
    total: totalOf(legs),
    wayHome: last && wayHomeFrom(last, travel),
  };
}
