import { type Point, straightLineM } from '../places/point';

export interface Spot {
  x: number;
  y: number;
}

export interface Frame {
  width: number;
  height: number;
  /** Kept clear on every side. */
  margin: number;
  /** The least distance between two markers' centres. */
  spacing: number;
}

const METRES_PER_DEGREE = straightLineM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
/** Neighbours are drawn as neighbours, not at opposite edges. */
const SMALLEST_VIEW_M = 500;

const middle = (values: number[]) =>
  (Math.min(...values) + Math.max(...values)) / 2;
const extent = (values: number[]) => Math.max(...values) - Math.min(...values);

/** Degrees east of `origin`, the short way round the globe. */
const eastOf = (origin: number, lng: number) =>
  ((lng - origin + 540) % 360) - 180;

/** The centre and size, in degrees, of the view that holds all `points`. */
export function viewOf(points: readonly Point[]) {
  const origin = points[0]?.lng ?? 0;
  const lats = points.map(({ lat }) => lat);
  const easts = points.map(({ lng }) => eastOf(origin, lng));
  const center = { lat: middle(lats), lng: eastOf(0, origin + middle(easts)) };
  const squeeze = Math.cos((center.lat * Math.PI) / 180);
  const smallest = SMALLEST_VIEW_M / METRES_PER_DEGREE;
  return {
    center,
    /** The length of a degree of longitude, in degrees of latitude. */
    squeeze,
    latSpan: Math.max(extent(lats), smallest),
    lngSpan: Math.max(extent(easts), smallest / squeeze),
  };
}

/** The nearest place in the frame, on a spiral, that hides no other marker. */
function clearSpot(wanted: Spot, taken: Spot[], frame: Frame): Spot {
  const radius = frame.spacing / 2;
  for (let step = 0; step < 400; step++) {
    const reach = radius * Math.sqrt(step);
    const x = wanted.x + reach * Math.cos(step * 2.4);
    const y = wanted.y + reach * Math.sin(step * 2.4);
    const inside = Math.min(x, y, frame.width - x, frame.height - y) >= radius;
    const clear = taken.every(
      (other) => Math.hypot(other.x - x, other.y - y) >= frame.spacing,
    );
    if (inside && clear) return { x, y };
  }
  return wanted;
}

/** The longest round distance (1, 2 or 5 × 10ⁿ metres) within `metres`. */
function roundDistance(metres: number) {
  const unit = 10 ** Math.floor(Math.log10(metres));
  return unit * ([5, 2].find((factor) => unit * factor <= metres) ?? 1);
}

/** Draws one or more points to scale with north up, and gives a scale bar. */
export function sketchOf(points: readonly Point[], frame: Frame) {
  const { center, squeeze, latSpan, lngSpan } = viewOf(points);
  const pxPerDegree = Math.min(
    (frame.width - 2 * frame.margin) / (lngSpan * squeeze),
    (frame.height - 2 * frame.margin) / latSpan,
  );
  const spots: Spot[] = [];
  for (const { lat, lng } of points) {
    const wanted = {
      x: frame.width / 2 + eastOf(center.lng, lng) * squeeze * pxPerDegree,
      y: frame.height / 2 - (lat - center.lat) * pxPerDegree,
    };
    spots.push(clearSpot(wanted, spots, frame));
  }
  const pxPerMetre = pxPerDegree / METRES_PER_DEGREE;
  const metres = roundDistance(frame.width / 4 / pxPerMetre);
  return { spots, scale: { metres, px: metres * pxPerMetre } };
}
