import { type Point, straightLineM } from '@roundbrush/core/places/point';

const METRES_PER_DEGREE = 111_000;
// A degree of longitude is half as long at 60° north, and longer further south.
const LNG_SCALE = 0.5;

/** Squares at least `sizeM` across, for finding what is near without comparing all. */
export function grid(sizeM: number) {
  const perDegree = METRES_PER_DEGREE / sizeM;
  const squareOf = ({ lat, lng }: Point, north = 0, east = 0) =>
    `${Math.floor(lat * perDegree) + north} ${Math.floor(lng * LNG_SCALE * perDegree) + east}`;
  const steps = [0, -1, 1];
  return {
    squareOf: (point: Point) => squareOf(point),
    /** A point's square, and the eight around it. */
    squaresAround: (point: Point) =>
      steps.flatMap((north) => steps.map((e) => squareOf(point, north, e))),
  };
}

export function nearest<Item extends Point>(to: Point, items: Item[]) {
  let best: { item: Item; metres: number } | undefined;
  for (const item of items) {
    const metres = straightLineM(to, item);
    if (!best || metres < best.metres) best = { item, metres };
  }
  return best?.item;
}

/** The one of `points` nearest to their middle, which may itself be in a field. */
export function middleOf(points: Point[]): Point {
  const mean = (axis: keyof Point) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const { lat, lng } = nearest({ lat: mean('lat'), lng: mean('lng') }, points)!;
  return { lat, lng };
}
