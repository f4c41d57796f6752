import { z } from 'zod';
import { limits } from '../limits';
import type { Place } from '../places/location';
import type { Drive, Point } from '../places/point';
import { address, latitude, longitude } from '../records/fields';

const point = z.object({ lat: latitude, lng: longitude });
const near = point.nullish();
const atMost = (count: number, what: string) =>
  [count, `Send at most ${count} ${what} in one call`] as const;

/** `POST /api/geocode` and `POST /api/suggest` */
export const geocodeBody = z.object({ address, near });

/** `POST /api/geocode/batch` */
export const geocodeBatchBody = z.object({
  addresses: z.array(address).max(...atMost(limits.geocodeBatch, 'addresses')),
  near,
});

/** `POST /api/legs` */
export const legsBody = z.object({
  points: z.array(point).max(...atMost(limits.legPoints, 'points')),
});

/** `POST /api/drives` */
export const drivesBody = z.object({
  pairs: z
    .array(z.object({ from: point, to: point }))
    .max(...atMost(limits.drivePairs, 'pairs')),
});

export interface MapInfo {
  /** Changes whenever the map does. */
  id: string;
  /** The area covered, in words. */
  area: string;
  /** An address on this map, to try. */
  example: string | null;
  center: Point | null;
  /** To be shown wherever the map's data appears. */
  credit: string | null;
}

/** `GET /api/map` */
export interface MapReply {
  map: MapInfo | null;
}

export interface GeocodeReply {
  /** Null when there is none, or no clear winner among the candidates. */
  match: Place | null;
  candidates: Place[];
}

export interface GeocodeBatchReply {
  mapId: string | null;
  results: GeocodeReply[];
}

export interface SuggestReply {
  places: Place[];
}

export interface LegsReply {
  legs: Drive[];
}

export interface DrivesReply {
  mapId: string | null;
  /** One for each pair, in order. */
  drives: Drive[];
}
