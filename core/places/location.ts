import type { AddressStatus, Profile } from '../records/types';
import type { Point } from './point';

/** An address with what is known of its place. Clients and visits are one. */
export interface Location {
  address: string | null;
  lat: number | null;
  lng: number | null;
  addressStatus: AddressStatus | null;
}

/** A house or a street that the server's map knows. */
export interface Place extends Point {
  label: string;
  precision: 'house' | 'street';
}

export const pointOf = ({ lat, lng }: Pick<Location, 'lat' | 'lng'>) =>
  lat === null || lng === null ? null : { lat, lng };

/** Just the location fields of a client or a visit. */
export const locationOf = (row: Location): Location => ({
  address: row.address,
  lat: row.lat,
  lng: row.lng,
  addressStatus: row.addressStatus,
});

/** Null when there is no address. Rows made through the API may omit it. */
export function statusOf(location: Location): AddressStatus | null {
  if (location.addressStatus) return location.addressStatus;
  if (pointOf(location)) return 'manual';
  return location.address ? 'pending' : null;
}

/** An address as typed, not looked up yet. */
export const typedLocation = (address: string): Location => ({
  address: address || null,
  lat: null,
  lng: null,
  addressStatus: address.trim() ? 'pending' : null,
});

export const placeLocation = (place: Place): Location => ({
  address: place.label,
  lat: place.lat,
  lng: place.lng,
  addressStatus: place.precision,
});

/** An address as typed, with what the server's map says of it. */
export function answeredLocation(
  address: string | null,
  { match, candidates }: { match: Place | null; candidates: Place[] },
): Location {
  if (match) return { ...placeLocation(match), address };
  const addressStatus = candidates.length > 0 ? 'ambiguous' : 'not_found';
  return { address, lat: null, lng: null, addressStatus };
}

type HomeFields = Pick<
  Profile,
  'baseAddress' | 'baseLat' | 'baseLng' | 'baseStatus'
>;

export const homeOf = (profile: HomeFields): Location => ({
  address: profile.baseAddress || null,
  lat: profile.baseLat,
  lng: profile.baseLng,
  addressStatus: profile.baseStatus,
});

export const homeFields = (home: Location): HomeFields => ({
  baseAddress: home.address ?? '',
  baseLat: home.lat,
  baseLng: home.lng,
  baseStatus: home.addressStatus,
});
