import type { Point } from '@roundbrush/core/places/point';

export interface House extends Point {
  /** As the map writes it. */
  number: string;
  postcode: string | null;
}

/** One street in one town, as an index or Photon knows it. */
export interface Street extends Point {
  name: string;
  town: string | null;
  /** Given only where the town has two streets of this name. */
  district: string | null;
  /** ISO 3166 alpha-2. */
  country: string | null;
  /** The commonest first. */
  postcodes: string[];
  /** Other places that an address here may name. */
  nearby: string[];
  /** Whether the map has enough of its houses for a missing one to count. */
  numbered: boolean;
  /** Whether only a house or two bear its name, and no road. */
  stray: boolean;
  /** The houses with this `numberKey`. */
  houses(key: string): House[];
  /** The house whose number is closest, on the same side if there is one. */
  neighbour(number: number): House | undefined;
}
