import type { GeocodeReply, MapInfo } from '@roundbrush/core/api/geography';
import type { Place } from '@roundbrush/core/places/location';
import type { Drive, Point } from '@roundbrush/core/places/point';

export interface Pair {
  from: Point;
  to: Point;
}

export interface Addresses {
  geocode(address: string, near?: Point | null): Promise<GeocodeReply>;
  /** Completes an address that is still being typed, nearest first. */
  suggest(typed: string, near?: Point | null): Promise<Place[]>;
}

/** Everything that the server knows about places and the roads between them. */
export interface Geography extends Addresses {
  /** Null until a map is added. */
  map(): Promise<MapInfo | null>;
  /** One drive for each pair, in order: by road, or else a marked estimate. */
  drives(pairs: Pair[]): Promise<Drive[]>;
  close(): Promise<void>;
}

/** An engine is down for now. The phone keeps what it has, and asks again. */
export class EngineDown extends Error {}
