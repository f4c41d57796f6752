import type { Point } from '@roundbrush/core/places/point';
import type {
  Element,
  Tags,
} from '@roundbrush/server/services/geography/build/read-extract';

/** Metres east and north of a sketch's origin. */
export type Spot = [east: number, north: number];

const METRES_PER_DEGREE = 111_195;
const asStored = (degrees: number) => Math.round(degrees * 1e7) / 1e7;

/** Draws a map in metres. Ways that pass through the same spot meet there. */
export function sketch(origin: Point) {
  const elements: Element[] = [];
  const junctions = new Map<string, number>();
  const lngScale = Math.cos((origin.lat * Math.PI) / 180);

  const pointAt = ([east, north]: Spot): Point => ({
    lat: asStored(origin.lat + north / METRES_PER_DEGREE),
    lng: asStored(origin.lng + east / METRES_PER_DEGREE / lngScale),
  });

  function node(spot: Spot, tags?: Tags) {
    const { lat, lng } = pointAt(spot);
    const id = elements.length + 1;
    elements.push({ type: 'node', id, lat, lon: lng, tags });
    return id;
  }

  function junction(spot: Spot) {
    const key = spot.map(Math.round).join();
    if (!junctions.has(key)) junctions.set(key, node(spot));
    return junctions.get(key)!;
  }

  function way(spots: Spot[], tags?: Tags) {
    const refs = spots.map(junction);
    const id = elements.length + 1;
    elements.push({ type: 'way', id, refs, tags });
    return id;
  }

  return { elements, pointAt, node, way };
}

export type Sketch = ReturnType<typeof sketch>;
