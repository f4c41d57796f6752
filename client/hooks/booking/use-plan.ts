import {
  type Calendar,
  dayOf,
  type Schedule,
  without,
} from '@roundbrush/core/booking/availability';
import { horizonOf } from '@roundbrush/core/booking/best-times';
import {
  type Booking,
  bookingOf,
  minutesFor,
  stayOf,
  totalMinutes,
  visitIdsOf,
} from '@roundbrush/core/booking/booking';
import { startInGap } from '@roundbrush/core/booking/nearest';
import {
  carryChange,
  previewOf,
  repeatsOf,
} from '@roundbrush/core/booking/repeat';
import { followingVisits } from '@roundbrush/core/booking/series';
import { warningsFor } from '@roundbrush/core/booking/warnings';
import {
  locationOf,
  pointOf,
  typedLocation,
} from '@roundbrush/core/places/location';
import { datesFrom, mondayOf } from '@roundbrush/core/time/calendar';
import { localDateOf } from '@roundbrush/core/time/zone';
import { bookingPairs } from '@roundbrush/core/travel/pairs';
import { travelOf } from '@roundbrush/core/travel/rule';
import { useMemo } from 'react';
import { useHomePoint } from '../address/use-address-lookup';
import { useDrives } from '../use-drives';
import { useNow, useToday } from '../use-now';
import { useProfile, useRow, useRowsOf } from '../use-records';
import type { Draft } from './draft';
import { useSteady } from './use-steady';

/** The stored visit or client whose address the booking takes by default. */
function useAddressSource({ people: [first] }: Draft) {
  const client = useRow('clients', first?.clientId);
  const visit = useRow('appointments', first?.visit?.id);
  return visit?.clientId === client?.id ? visit : client;
}

/** Gives the bookings that go with the first: its repeats, or its series. */
function useLaterBookings(draft: Draft, calendar: Calendar) {
  const { opened, repeat } = draft;
  const { timeZone } = calendar;
  const visit = draft.people.find((person) => person.visit?.seriesId)?.visit;
  const series = useRowsOf('appointments', 'seriesId', visit?.seriesId);
  const following = useMemo(
    () =>
      (visit ? followingVisits(visit, series) : []).map((later) =>
        bookingOf(later, calendar),
      ),
    [visit, series, calendar],
  );

  function laterThan(first: Booking) {
    if (repeat) return repeatsOf(first, repeat, timeZone);
    return opened && draft.following
      ? following.map((later) => carryChange(opened, first, later, timeZone))
      : [];
  }
  return { laterThan, followingCount: following.length };
}

/** The schedule, with the drives between `point` and the stops of `dates`. */
function useSchedule(
  calendar: Calendar,
  point: Schedule['home'],
  dates: string[],
) {
  const profile = useProfile();
  const home = useHomePoint();
  const dateList = [...new Set(dates)].sort().join();
  const wanted = useMemo(() => {
    const distinct = dateList.split(',');
    const days = distinct.map((date) => dayOf(date, calendar).stays);
    return { dates: distinct, pairs: bookingPairs(point, days, home) };
  }, [dateList, calendar, point, home]);
  const { drive, updated } = useDrives(wanted.pairs, wanted.dates);
  const schedule = useMemo(
    (): Schedule => ({ ...calendar, ...travelOf(profile, drive) }),
    [calendar, profile, drive],
  );
  return { schedule, updated };
}

/** What a draft comes to: its place, length and warnings, and its later dates. */
export function usePlan(draft: Draft, calendar: Calendar) {
  const now = useNow();
  const today = useToday();
  const { people, stopId, tappedGap } = draft;
  const addressSource = useAddressSource(draft);
  const location =
    draft.location ?? locationOf(addressSource ?? typedLocation(''));
  const { laterThan, followingCount } = useLaterBookings(draft, calendar);
  const bookingAt = (start: number): Booking => ({
    people,
    location,
    start,
    stopId,
  });

  const { lat, lng } = location;
  const durationMin = totalMinutes(people);
  const need = useMemo(
    () => ({ durationMin, point: pointOf({ lat, lng }) }),
    [durationMin, lat, lng],
  );
  const ownIds = visitIdsOf(people).join();
  const others = useMemo(
    () => without(calendar, ownIds.split(',')),
    [calendar, ownIds],
  );

  const roughStart = draft.start ?? tappedGap;
  const laterStarts = [
    ...(roughStart === null ? [] : laterThan(bookingAt(roughStart))).map(
      ({ start }) => start,
    ),
    ...Object.values(draft.exceptions).filter(
      (start) => typeof start === 'number',
    ),
  ];
  const { schedule, updated } = useSchedule(others, need.point, [
    ...horizonOf(today, draft.around),
    ...datesFrom(mondayOf(draft.date), 7),
    ...laterStarts.map((start) => localDateOf(start, calendar.timeZone)),
  ]);

  /** What the user has asked for, as against what was looked up for them. */
  const question = [
    people.map((person) => person.clientId),
    durationMin,
    location.address,
    location.addressStatus === 'manual' && need.point,
  ];
  const inGap = useMemo(
    () => tappedGap && startInGap(tappedGap, need, schedule, now),
    [tappedGap, need, schedule, now],
  );
  const gapStart = useSteady(inGap, question).shown;
  const start = draft.start ?? gapStart;

  const unserved = people.find((person) => minutesFor(person) === 0) ?? null;
  const booking =
    start === null || unserved || durationMin === 0 ? null : bookingAt(start);
  const whole = { ...schedule, ...calendar };
  return {
    location,
    addressSource,
    need,
    schedule,
    /** False when the server could not be asked for drive times. */
    updated,
    question,
    start,
    /** Someone who has no service yet. */
    unserved,
    /** Null until there is a time, and a service for everyone. */
    booking,
    warnings: booking ? warningsFor(stayOf(booking), schedule) : [],
    preview: booking
      ? previewOf(booking, laterThan(booking), draft.exceptions, whole)
      : [],
    followingCount,
  };
}

export type Plan = ReturnType<typeof usePlan>;
