import { pointOf } from '../places/location';
import type { Point } from '../places/point';
import type { Appointment } from '../records/types';
import type { Span } from '../time/zone';

/** A time spent at a place. The point is null while the address has none. */
export interface Stay extends Span {
  point: Point | null;
}

export interface VisitStay extends Stay {
  visit: Appointment;
}

/** One visit, or several that were booked together at one address. */
export interface Stop extends Stay {
  visits: [Appointment, ...Appointment[]];
}

/** Cancelled visits and no-shows take no time and have no legs. */
export const takesTime = ({ status }: Pick<Appointment, 'status'>) =>
  status === 'scheduled' || status === 'done';

/** The visits that take time, in an order that is the same on every phone. */
export const staysOf = (visits: readonly Appointment[]): VisitStay[] =>
  visits
    .filter(takesTime)
    .map((visit) => ({
      start: Date.parse(visit.start),
      end: Date.parse(visit.end),
      point: pointOf(visit),
      visit,
    }))
    .sort(
      (a, b) =>
        a.start - b.start ||
        a.end - b.end ||
        (a.visit.id < b.visit.id ? -1 : 1),
    );

/** Of stays in order, the one that the next drive starts from. */
export const lastToEnd = <S extends Span>(stays: readonly S[]) =>
  stays.reduce<S | null>(
    (last, stay) => (last && last.end > stay.end ? last : stay),
    null,
  );

const bookedTogether = (a: Appointment, b: Appointment) =>
  !!a.stopId && a.stopId === b.stopId && a.address === b.address;

/** A day's stops, in order. */
export function stopsOf(visits: readonly Appointment[]) {
  const stops: Stop[] = [];
  for (const { visit, ...stay } of staysOf(visits)) {
    // A cancellation can leave a hole in a stop. Once another visit is booked
    // into the hole, the hairdresser leaves and comes back: two stops.
    const stop = stops.find(
      ({ visits: [first], end }, index) =>
        bookedTogether(first, visit) &&
        (stay.start <= end || index === stops.length - 1),
    );
    if (stop) {
      stop.visits.push(visit);
      stop.end = Math.max(stop.end, stay.end);
      stop.point ??= stay.point;
    } else {
      stops.push({ ...stay, visits: [visit] });
    }
  }
  return stops;
}
