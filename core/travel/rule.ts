// The one travel rule. Free slots, the booking form's warnings and Planning's
// red flag all come from here, so they cannot disagree.
import { minutesOf } from '../booking/ranges';
import { homeOf, pointOf } from '../places/location';
import {
  type Drive,
  type DriveLookup,
  driveMinutes,
  type Point,
} from '../places/point';
import type { Profile } from '../records/types';
import type { Stay } from './stops';

export interface Travel {
  home: Point | null;
  bufferMin: number;
  drive: DriveLookup;
}

export const travelOf = (profile: Profile, drive: DriveLookup): Travel => ({
  home: pointOf(homeOf(profile)),
  bufferMin: profile.bufferMin,
  drive,
});

/** As if every estimated drive turned out a good deal longer. */
export const doubting = <T extends Travel>(travel: T): T => ({
  ...travel,
  drive(from, to) {
    const drive = travel.drive(from, to);
    return drive.estimated
      ? { ...drive, durationS: drive.durationS * 1.25 + 60 }
      : drive;
  },
});

export const samePoint = (a: Point, b: Point) =>
  a.lat === b.lat && a.lng === b.lng;

const NO_DRIVE: Drive = { distanceM: 0, durationS: 0, estimated: false };

/** Null when either end has no coordinates: unknown, which is not zero. */
export function driveBetween(
  from: Point | null,
  to: Point | null,
  travel: Travel,
) {
  if (!from || !to) return null;
  return samePoint(from, to) ? NO_DRIVE : travel.drive(from, to);
}

/** The gap that two stops need. An unknown drive still needs the buffer. */
export const minutesNeeded = (drive: Drive | null, travel: Travel) =>
  (drive ? driveMinutes(drive) : 0) + travel.bufferMin;

export interface Conflict {
  /** Drive time plus buffer. */
  neededMin: number;
  /** Negative when the second stop starts before the first has ended. */
  gapMin: number;
  shortMin: number;
}

/** The drive from one stop to the next, and whether there is time for it. */
export function passageBetween(from: Stay, to: Stay, travel: Travel) {
  const drive = driveBetween(from.point, to.point, travel);
  const neededMin = minutesNeeded(drive, travel);
  const gapMin = minutesOf({ start: from.end, end: to.start });
  const conflict: Conflict | null =
    gapMin < neededMin
      ? { neededMin, gapMin, shortMin: neededMin - gapMin }
      : null;
  return { drive, conflict };
}
