import type { Appointment } from '../records/types';
import { toIso } from '../time/calendar';

/** The field changes that make a stop's visits begin at `start`, as one. */
export function moveStop(visits: readonly Appointment[], start: number) {
  const shift =
    start - Math.min(...visits.map((visit) => Date.parse(visit.start)));
  const shifted = (instant: string) => toIso(Date.parse(instant) + shift);
  return visits.map((visit) => ({
    id: visit.id,
    fields: { start: shifted(visit.start), end: shifted(visit.end) },
  }));
}
