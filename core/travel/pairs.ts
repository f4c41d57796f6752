import type { Point } from '../places/point';
import { samePoint } from './rule';
import { lastToEnd, type Stay } from './stops';

export interface Pair {
  from: Point;
  to: Point;
}

export const pairKey = ({ from, to }: Pair) =>
  `${from.lat},${from.lng}>${to.lat},${to.lng}`;

export const distinctPairs = (pairs: readonly Pair[]) => [
  ...new Map(pairs.map((pair) => [pairKey(pair), pair])).values(),
];

const pairOf = (from: Point | null, to: Point | null): Pair[] =>
  from && to && !samePoint(from, to) ? [{ from, to }] : [];

/** The drives that a day's route looks up, the one home included. */
export function routePairs(stops: readonly Stay[], home: Point | null) {
  const ends = [...stops.map((stop) => stop.point), home];
  return ends.flatMap((to, index) => {
    const from = lastToEnd(stops.slice(0, index));
    return pairOf(from ? from.point : home, to);
  });
}

/**
 * The drives that placing a visit at `point` on any of `days` looks up: to and
 * from home and every stop, and the legs that the visit would replace.
 */
export function bookingPairs(
  point: Point | null,
  days: readonly (readonly Stay[])[],
  home: Point | null,
) {
  if (!point) return [];
  const places = [home, ...days.flat().map((stay) => stay.point)];
  return distinctPairs([
    ...places.flatMap((place) => [
      ...pairOf(place, point),
      ...pairOf(point, place),
    ]),
    ...days.flatMap((stays) => routePairs(stays, home)),
  ]);
}
