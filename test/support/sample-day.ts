// A made-up working day, for the tests of the day plan, legs and reminders.
import { scheduleOf } from '@roundbrush/core/booking/availability';
import { overlaps, spanOf } from '@roundbrush/core/booking/ranges';
import { homeFields, placeLocation } from '@roundbrush/core/places/location';
import { straightLineM } from '@roundbrush/core/places/point';
import { bookedDay, planOf } from '@roundbrush/core/planning/day-plan';
import { clockToMinutes, toIso } from '@roundbrush/core/time/calendar';
import { instantAt } from '@roundbrush/core/time/zone';
import { places } from '../stand-ins/geography';

export const TUESDAY = '2031-03-11';

export const profile = {
  ...homeFields(placeLocation(places.home)),
  timeZone: 'Europe/Zurich',
  bufferMin: 15,
  reminderMin: 10,
};

export const at = (clock, date = TUESDAY) =>
  instantAt(date, clockToMinutes(clock), profile.timeZone);

/** `place` names one of the stand-in's places, or is null for no coordinates. */
export const visit = (id, times, place, { date = TUESDAY, ...more } = {}) => ({
  id,
  start: toIso(at(times.slice(0, 5), date)),
  end: toIso(at(times.slice(6), date)),
  ...(place
    ? placeLocation(places[place])
    : { address: 'Nowhere', lat: null, lng: null }),
  status: 'scheduled',
  totalCents: 4000,
  stopId: null,
  ...more,
});

/** Two minutes a kilometre. */
export function drive(from, to) {
  const distanceM = Math.round(straightLineM(from, to));
  const durationS = Math.round(distanceM * 0.12);
  return { distanceM, durationS, estimated: false };
}

export const visitsIn = (visits, span) =>
  visits
    .filter((one) => overlaps(spanOf(one), span))
    .sort((a, b) => spanOf(a).start - spanOf(b).start);

/** Weekdays from 09:00 to 18:00. */
export const scheduleWith = (visits, blocked = []) =>
  scheduleOf(
    {
      profile,
      blocked,
      hours: [1, 2, 3, 4, 5].map((weekday) => ({
        weekday,
        start: '09:00',
        end: '18:00',
      })),
      visitsIn: (span) => visitsIn(visits, span),
    },
    drive,
  );

export function planWith(visits, { date = TUESDAY, now = 0, blocked } = {}) {
  const schedule = scheduleWith(visits, blocked);
  return planOf(bookedDay(date, schedule), schedule, now);
}
