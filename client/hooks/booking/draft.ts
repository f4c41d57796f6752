import type { Calendar } from '@roundbrush/core/booking/availability';
import { horizonOf } from '@roundbrush/core/booking/best-times';
import {
  type Booking,
  bookingOf,
  newPerson,
  type Person,
} from '@roundbrush/core/booking/booking';
import { againAround, lastVisitOf } from '@roundbrush/core/booking/habits';
import { linesAgain, linesOf } from '@roundbrush/core/booking/lines';
import type { Exceptions, Repeat } from '@roundbrush/core/booking/repeat';
import type { Location } from '@roundbrush/core/places/location';
import type { Appointment } from '@roundbrush/core/records/types';
import type { LocalDate } from '@roundbrush/core/time/calendar';
import { localDateOf } from '@roundbrush/core/time/zone';
import { takesTime } from '@roundbrush/core/travel/stops';
import type { Diary } from '../use-records';

/** What the booking form may be opened with. */
export interface BookingRequest {
  clientId?: string;
  /** A free gap that was tapped. The visit starts where it first fits there. */
  start?: number;
  date?: LocalDate;
  /** The visit to edit or move. */
  editId?: string;
  /** The visit to book again. */
  againId?: string;
}

/** All that the booking form holds. */
export interface Draft {
  /** The booking being edited, as it was when the form opened. */
  opened: Booking | null;
  people: Person[];
  stopId: string | null;
  /** Null follows the visit's or the client's address, as it gets located. */
  location: Location | null;
  start: number | null;
  /** Stands in for `start` until a time is chosen. */
  tappedGap: number | null;
  /** The day whose free times show. */
  date: LocalDate;
  /** The date that best times look around, if not the next two weeks. */
  around: LocalDate | null;
  repeat: Repeat | null;
  /** Whether an edit goes on to the later visits of the series. */
  following: boolean;
  exceptions: Exceptions;
}

/** A client with the services of `visit`, by default their last. */
export function personFor(
  diary: Diary,
  clientId: string,
  now: number,
  visit = lastVisitOf(diary.rowsOf('appointments', 'clientId', clientId), now),
) {
  const terms = diary.row('clients', clientId)?.serviceTerms ?? [];
  const lines = visit ? linesOf(visit) : [];
  return newPerson(clientId, linesAgain(lines, diary.rows('services'), terms));
}

function bookingAgain(
  visit: Appointment,
  diary: Diary,
  timeZone: string,
  now: number,
) {
  const history = diary.rowsOf('appointments', 'clientId', visit.clientId);
  const around = againAround(visit, history, timeZone, now);
  // What was asked for at a visit that never took place is still wanted.
  const needsNote = takesTime(visit) ? '' : (visit.needsNote ?? '');
  return {
    people: [{ ...personFor(diary, visit.clientId, now, visit), needsNote }],
    date: around ?? localDateOf(now, timeZone),
    around,
  };
}

export function firstDraft(
  request: BookingRequest,
  diary: Diary,
  calendar: Calendar,
  now: number,
): Draft {
  const { timeZone } = calendar;
  const today = localDateOf(now, timeZone);
  const edited = diary.row('appointments', request.editId);
  const again = diary.row('appointments', request.againId);
  const opened = edited ? bookingOf(edited, calendar) : null;
  const start = opened?.start ?? request.start;
  const date = start ? localDateOf(start, timeZone) : (request.date ?? today);
  const chosen = request.clientId
    ? [personFor(diary, request.clientId, now)]
    : [];
  return {
    opened,
    people: opened?.people ?? chosen,
    stopId: opened?.stopId ?? null,
    location: null,
    start: opened?.start ?? null,
    tappedGap: request.start ?? null,
    date,
    around: date < today || horizonOf(today).includes(date) ? null : date,
    repeat: null,
    following: false,
    exceptions: {},
    ...(again && bookingAgain(again, diary, timeZone, now)),
  };
}
