import { type Location, pointOf } from '../places/location';
import type { Appointment } from '../records/types';
import { fold } from '../text/fold';

export const hasAddress = (location: Location) =>
  !!location.address?.trim() || pointOf(location) !== null;

export const sameAddress = (a: Location, b: Location) =>
  fold(a.address ?? '') === fold(b.address ?? '');

export const sameLocation = (a: Location, b: Location) =>
  (a.address ?? '') === (b.address ?? '') && a.lat === b.lat && a.lng === b.lng;

/** The visits still to come that would be left behind at the old address. */
export const visitsToCarry = (
  visits: readonly Appointment[],
  { from, to }: { from: Location; to: Location },
  now: number,
) =>
  hasAddress(to)
    ? visits.filter(
        (visit) =>
          visit.status === 'scheduled' &&
          Date.parse(visit.end) > now &&
          sameAddress(visit, from) &&
          !sameLocation(visit, to),
      )
    : [];
