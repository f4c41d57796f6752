import type { Appointment } from '@roundbrush/core/records/types';
import {
  datesFrom,
  DAY_MS,
  daysBetween,
  toIso,
} from '@roundbrush/core/time/calendar';
import type { Span } from '@roundbrush/core/time/zone';
import { LONG_VISITS } from './row-set';
import type { View } from './view';

/** Past this, one pass over the table beats a look-up for each day. */
const MOST_DAYS = 800;
const EARLIEST = Date.UTC(1899, 0);
const LATEST = Date.UTC(2201, 0);

const isoOf = (ms: number) => toIso(Math.min(Math.max(ms, EARLIEST), LATEST));

const byStart = (a: Appointment, b: Appointment) =>
  (a.start === b.start ? a.id < b.id : a.start < b.start) ? -1 : 1;

export function findVisits(view: View, span: Span) {
  const start = isoOf(span.start);
  const end = isoOf(span.end);
  const firstDay = isoOf(span.start - DAY_MS).slice(0, 10);
  const lastDay = end.slice(0, 10);
  const dayCount = daysBetween(firstDay, lastDay) + 1;
  const { appointments } = view.shown.tables;

  view.server.appointments.readDays(firstDay, lastDay);
  const near =
    dayCount > MOST_DAYS
      ? appointments.all()
      : [LONG_VISITS, ...datesFrom(firstDay, dayCount)].flatMap((day) =>
          appointments.where('startDay', day),
        );
  return (near as Appointment[])
    .filter((visit) => visit.start < end && visit.end > start)
    .sort(byStart);
}
