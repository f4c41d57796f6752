import { dequal } from 'dequal';
import { type Fields, fieldGroups } from '../records/tables';
import { toIso } from '../time/calendar';
import { type Booking, centsFor, turnsOf } from './booking';
import { linesOf } from './lines';

type VisitFields = Fields<'appointments'>;

/** A new visit, or the changes to a stored one. */
export type VisitWrite =
  | { id: null; fields: VisitFields }
  | { id: string; fields: Partial<VisitFields> };

/** Each person's visit, as the booking would have it. */
export const visitsOf = (booking: Booking) =>
  turnsOf(booking).map(({ person, start, end }) => ({
    before: person.visit,
    fields: {
      clientId: person.clientId,
      start: toIso(start),
      end: toIso(end),
      services: person.lines,
      totalCents: centsFor(person),
      ...booking.location,
      address: booking.location.address?.trim() ?? '',
      needsNote: person.needsNote.trim() || null,
      status: person.visit?.status ?? 'scheduled',
      doneAt: person.visit?.doneAt ?? null,
      stopId: booking.stopId,
      seriesId: person.visit?.seriesId ?? null,
    } satisfies VisitFields,
  }));

// Only what the form changed is written, so that whatever came in from another
// phone while it was open stands.
function changes(before: VisitFields, after: VisitFields) {
  const was = { ...before, services: linesOf(before) };
  const differs = (field: keyof VisitFields) =>
    !dequal(was[field], after[field]);
  const fields = Object.keys(after) as (keyof VisitFields)[];
  const changed = fields.filter((field) =>
    (
      fieldGroups.appointments?.find((group) => group.includes(field)) ?? [
        field,
      ]
    ).some(differs),
  );
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}

/** What to store for one booking, or for the several of a series. */
export function visitWrites(bookings: readonly Booking[], newId: () => string) {
  const people = bookings.flatMap((booking) => booking.people);
  const seriesId =
    bookings.length > 1
      ? (people.find(({ visit }) => visit?.seriesId)?.visit?.seriesId ??
        newId())
      : null;

  return bookings.flatMap((booking) => {
    const stopId =
      booking.stopId ?? (booking.people.length > 1 ? newId() : null);
    return visitsOf({ ...booking, stopId }).map(
      ({ before, fields }): VisitWrite => {
        const after = { ...fields, seriesId: fields.seriesId ?? seriesId };
        return before
          ? { id: before.id, fields: changes(before, after) }
          : { id: null, fields: after };
      },
    );
  });
}
