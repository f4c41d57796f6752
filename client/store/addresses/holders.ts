import type { GeocodeReply } from '@roundbrush/core/api/geography';
import {
  homeFields,
  homeOf,
  type Location,
  locationOf,
  pointOf,
} from '@roundbrush/core/places/location';
import { straightLineM } from '@roundbrush/core/places/point';
import type { Row } from '@roundbrush/core/records/tables';

/** The tables whose rows hold an address, the most pressing first. */
export const holderTables = [
  'business-profiles',
  'appointments',
  'clients',
] as const;

export type HolderTable = (typeof holderTables)[number];

export const locationIn = (row: Row<HolderTable> | undefined) =>
  row && ('baseAddress' in row ? homeOf(row) : locationOf(row));

export const locationFields = (table: HolderTable, location: Location) =>
  table === 'business-profiles' ? homeFields(location) : { ...location };

const SAME_PLACE_M = 250;

/** What an answer makes of an address. The typed text stays as it is. */
export function located(
  asked: Location,
  { match, candidates }: GeocodeReply,
): Location {
  // A choice that she made on the last map holds on the new one.
  const before = pointOf(asked);
  const place =
    match ??
    candidates.find((at) => before && straightLineM(before, at) < SAME_PLACE_M);
  const unplaced = candidates.length > 0 ? 'ambiguous' : 'not_found';
  return {
    address: asked.address,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    addressStatus: place?.precision ?? unplaced,
  };
}
