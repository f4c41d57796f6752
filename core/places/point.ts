export interface Point {
  lat: number;
  lng: number;
}

/** A drive between two points. `estimated` means that no road was consulted. */
export interface Drive {
  distanceM: number;
  durationS: number;
  estimated: boolean;
}

/** Answers at once: from what is cached, else with an estimate. */
export type DriveLookup = (from: Point, to: Point) => Drive;

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

export function straightLineM(from: Point, to: Point) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

const ROAD_DETOUR = 1.35;
// The first kilometres of a drive are side streets; the rest, through roads.
const SIDE_STREETS_M = 3000;
const SIDE_STREET_MPS = 25 / 3.6;
const THROUGH_ROAD_MPS = 45 / 3.6;

/** A cautious guess for when no road answer is at hand. */
export function estimateDrive(from: Point, to: Point): Drive {
  const distanceM = straightLineM(from, to) * ROAD_DETOUR;
  const slowM = Math.min(distanceM, SIDE_STREETS_M);
  return {
    distanceM: Math.ceil(distanceM),
    durationS: Math.ceil(
      slowM / SIDE_STREET_MPS + (distanceM - slowM) / THROUGH_ROAD_MPS,
    ),
    estimated: true,
  };
}

/** The one rounding of a drive time, shared by the rules and the screens. */
export const driveMinutes = (drive: Drive) => Math.ceil(drive.durationS / 60);
