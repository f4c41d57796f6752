import { type Drive, driveMinutes, type Point } from '../places/point';
import { driveBetween, type Travel } from '../travel/rule';
import type { VisitStay } from '../travel/stops';
import type { Opening } from './slots';

type Neighbours = Pick<Opening, 'previous' | 'next'>;

export interface Detour {
  minutes: number;
  estimated: boolean;
}

/**
 * The driving that a stop at `point` adds to its day, from home and back.
 * Null when one of the places has no coordinates.
 */
export function detourOf(
  { previous, next }: Neighbours,
  point: Point | null,
  travel: Travel,
): Detour | null {
  const from = previous ? previous.point : travel.home;
  const to = next ? next.point : travel.home;
  const driveIn = driveBetween(from, point, travel);
  const driveOut = driveBetween(point, to, travel);
  const direct = driveIn && driveOut && driveBetween(from, to, travel);
  if (!driveIn || !driveOut || !direct) return null;
  const added =
    driveMinutes(driveIn) + driveMinutes(driveOut) - driveMinutes(direct);
  return {
    minutes: Math.max(0, added),
    estimated: driveIn.estimated || driveOut.estimated || direct.estimated,
  };
}

export type Reason =
  | { kind: 'empty-day' }
  | ({ kind: 'on-the-way' } & Neighbours)
  | { kind: 'after' | 'before'; other: VisitStay; drive: Drive | null };

const NEARBY_M = 2000;
const ON_THE_WAY_MIN = 5;

/** What there is to say for a time: the nearer of the visits beside it. */
export function reasonFor(
  { previous, next }: Neighbours,
  point: Point | null,
  travel: Travel,
): Reason {
  const after = previous && {
    kind: 'after' as const,
    other: previous,
    drive: driveBetween(previous.point, point, travel),
  };
  const before = next && {
    kind: 'before' as const,
    other: next,
    drive: driveBetween(point, next.point, travel),
  };
  const metres = (side: { drive: Drive | null } | null) =>
    side?.drive?.distanceM ?? Infinity;
  const nearer = metres(before) < metres(after) ? before : (after ?? before);
  if (!nearer) return { kind: 'empty-day' };

  const detour = detourOf({ previous, next }, point, travel);
  return metres(nearer) > NEARBY_M && detour && detour.minutes <= ON_THE_WAY_MIN
    ? { kind: 'on-the-way', previous, next }
    : nearer;
}
