import type { Point } from '../places/point';
import type { Route } from '../travel/route';

export interface Pin extends Point {
  /** The stop's place in the day, from 1. The home base is 0. */
  number: number;
}

/** A drive, by its ends' places in the list of pins. */
export interface Link {
  from: number;
  to: number;
  kind: 'leg' | 'flagged' | 'home';
}

export interface RoundMap {
  pins: Pin[];
  links: Link[];
}

/** What a map shows of a route. A stop with no coordinates keeps its number. */
export function roundMapOf(
  { legs, wayHome }: Route,
  home: Point | null,
): RoundMap {
  const ends = [null, ...legs.map((leg) => leg.to)];
  const pins = ends.flatMap((stop, number) => {
    const point = stop ? stop.point : home;
    return point ? { ...point, number } : [];
  });
  const pinOf = (end: (typeof ends)[number]) =>
    pins.findIndex((pin) => ends[pin.number] === end);

  const links = legs.map(({ from, to, conflict }): Link => ({
    from: pinOf(from),
    to: pinOf(to),
    kind: conflict ? 'flagged' : 'leg',
  }));
  // First, so that it is drawn underneath.
  if (wayHome)
    links.unshift({ from: pinOf(wayHome.from), to: pinOf(null), kind: 'home' });
  return { pins, links: links.filter(({ from, to }) => from >= 0 && to >= 0) };
}
