// Small made-up diaries for the tests of booking and travel.
import { overlaps, spanOf } from '@roundbrush/core/booking/ranges';
import { clockToMinutes, toIso } from '@roundbrush/core/time/calendar';
import { instantAt } from '@roundbrush/core/time/zone';

export const ZONE = 'Europe/Zurich';
export const TUESDAY = '2027-06-15';

export const at = (time, date = TUESDAY) =>
  instantAt(date, clockToMinutes(time), ZONE);

/** A place on one straight road, so many minutes' drive from home. */
export const along = (minutes) => ({ lat: 0, lng: minutes });

export function roadDrive(from, to) {
  const minutes = Math.abs(from.lng - to.lng);
  return {
    distanceM: minutes * 500,
    durationS: minutes * 60,
    estimated: false,
  };
}

let made = 0;

export const visitAt = (from, to, { date = TUESDAY, ...fields } = {}) => ({
  id: `visit-${String(made++).padStart(6, '0')}`,
  clientId: 'ada',
  createdAt: '2027-01-01T00:00:00.000Z',
  start: toIso(at(from, date)),
  end: toIso(at(to, date)),
  services: [],
  totalCents: 0,
  address: '1 Long Road',
  ...along(0),
  addressStatus: 'house',
  needsNote: null,
  status: 'scheduled',
  doneAt: null,
  stopId: null,
  seriesId: null,
  ...fields,
});

export const hoursOn = (weekdays, ...ranges) =>
  weekdays.flatMap((weekday) =>
    ranges.map(([start, end]) => ({ weekday, start, end })),
  );

/** Monday to Friday, 09:00 to 17:00, with a buffer of 15 minutes. */
export const scheduleWith = (visits = [], changes = {}) => ({
  timeZone: ZONE,
  hours: hoursOn([1, 2, 3, 4, 5], ['09:00', '17:00']),
  blocked: [],
  visitsIn: (span) => visits.filter((visit) => overlaps(spanOf(visit), span)),
  home: along(0),
  bufferMin: 15,
  drive: roadDrive,
  ...changes,
});
