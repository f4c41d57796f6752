import { type Point, straightLineM } from '@roundbrush/core/places/point';
import { grid } from './grid';
import { groupBy } from './tally';

/** How far from its centre each kind of place usually lends its name. */
export const reachM = {
  city: 10_000,
  town: 3500,
  village: 1500,
  hamlet: 600,
  borough: 5000,
  suburb: 1500,
  quarter: 800,
  neighbourhood: 600,
};

export interface Settlement extends Point {
  name: string;
  kind: keyof typeof reachM;
}

const townKinds: Settlement['kind'][] = ['city', 'town', 'village', 'hamlet'];
/** A lone farm belongs to a place up to this many reaches away. */
const FURTHEST = 4;
/** Without boundaries, a place up to this much further off may be the right one. */
const RIVAL = 1.5;
const MOST_NEARBY = 4;

/** Says which places a point is in or near, by distance measured in reaches. */
export function settlementFinder(settlements: Settlement[]) {
  const layers = [...groupBy(settlements, ({ kind }) => kind).values()].map(
    (ofKind) => {
      const { squareOf, squaresAround } = grid(
        reachM[ofKind[0]!.kind] * FURTHEST,
      );
      const squares = groupBy(ofKind, squareOf);
      return (point: Point) =>
        squaresAround(point).flatMap((square) => squares.get(square) ?? []);
    },
  );

  return (point: Point) => {
    const around = layers
      .flatMap((layer) => layer(point))
      .map((place) => ({
        name: place.name,
        isTown: townKinds.includes(place.kind),
        reaches: straightLineM(point, place) / reachM[place.kind],
      }))
      .filter(({ reaches }) => reaches <= FURTHEST)
      .sort((a, b) => a.reaches - b.reaches);

    const likely = (places: typeof around) =>
      places
        .filter((p) => p.reaches <= RIVAL * Math.max(1, places[0]!.reaches))
        .slice(0, MOST_NEARBY)
        .map(({ name }) => name);
    return {
      /** The likeliest first. */
      towns: likely(around.filter(({ isTown }) => isTown)),
      districts: likely(around.filter(({ isTown }) => !isTown)),
    };
  };
}
