import { homeOf, pointOf } from '@roundbrush/core/places/location';
import {
  legChanges,
  spareCopies,
  wantedLegs,
} from '@roundbrush/core/planning/stored-legs';
import type { Profile, TravelLeg } from '@roundbrush/core/records/types';
import { datesFrom, type LocalDate } from '@roundbrush/core/time/calendar';
import { localDateOf } from '@roundbrush/core/time/zone';
import { type Pair, routePairs } from '@roundbrush/core/travel/pairs';
import { routeOf } from '@roundbrush/core/travel/route';
import { samePoint, travelOf } from '@roundbrush/core/travel/rule';
import { stopsOf } from '@roundbrush/core/travel/stops';
import type { Cache } from '../cache';
import type { Diary, RowChange } from '../diary/diary';
import { create, remove, type Save } from '../edits';
import { createTurns } from '../in-turn';
import { dateOfVisit, legsOn, UPCOMING_DAYS, visitsByDay } from './days';
import { type DriveBook, lookupIn } from './drive-book';

const DUE_KEY = 'legs-due';

const routeFields = {
  visit: ['start', 'end', 'address', 'lat', 'lng', 'status', 'stopId'],
  profile: ['baseLat', 'baseLng', 'timeZone'],
} as const;

const differ = <Row>(
  { before, after }: { before?: Row; after?: Row },
  fields: readonly (keyof Row)[],
) => fields.some((field) => before?.[field] !== after?.[field]);

const removal = (leg: TravelLeg) => remove('travel-legs', leg.id);

interface Parts {
  diary: Diary;
  save: Save;
  cache: Cache;
  book: DriveBook;
  newId: () => string;
  now: () => number;
}

/**
 * Keeps the stored legs true to the visits. Another phone's legs only ever
 * lead to the removal of spare copies, so two phones always come to rest.
 */
export function createLegKeeper({
  diary,
  save,
  cache,
  book,
  newId,
  now,
}: Parts) {
  /** Stored, so that a day changed offline gets its legs after a restart. */
  const due = new Set(cache.get<LocalDate[]>(DUE_KEY));
  const received = new Set<LocalDate>();
  const inTurn = createTurns();
  let upcomingDue = true;

  const answered = (pair: Pair) =>
    samePoint(pair.from, pair.to) || !!book.current(pair);

  const stopsOn = (date: LocalDate, { timeZone }: Profile) =>
    stopsOf(visitsByDay(diary, date, 1, timeZone).get(date) ?? []);

  function storeDue() {
    const dates = [...due];
    if (String(dates) !== String(cache.get(DUE_KEY) ?? '')) {
      cache.set(DUE_KEY, dates);
    }
  }

  function addUpcoming({ timeZone }: Profile) {
    const today = localDateOf(now(), timeZone);
    const booked = visitsByDay(diary, today, UPCOMING_DAYS, timeZone);
    for (const date of datesFrom(today, UPCOMING_DAYS)) {
      if (booked.has(date) || legsOn(diary, date).length > 0) due.add(date);
    }
    upcomingDue = false;
  }

  function askServer(profile: Profile) {
    const dates = [...due];
    // A leg from another map may be newer than all that this phone knows.
    for (const leg of dates.flatMap((date) => legsOn(diary, date))) {
      if (leg.distanceM > 0) book.hearOfMap(leg.mapId);
    }
    const home = pointOf(homeOf(profile));
    return book.ask(
      dates.flatMap((date) => routePairs(stopsOn(date, profile), home)),
    );
  }

  function recompute(date: LocalDate, profile: Profile) {
    const travel = travelOf(profile, lookupIn(book.state.get().known, []));
    const route = routeOf(stopsOn(date, profile), travel);
    const wanted = wantedLegs(route, travel.home);
    const changes = legChanges({
      date,
      wanted,
      stored: legsOn(diary, date),
      answered,
      mapId: book.mapId,
      now: now(),
    });
    const edits = [
      ...changes.remove.map(removal),
      ...changes.add.map((leg) => create('travel-legs', leg, newId())),
    ];
    return { date, edits, whole: wanted.every(answered) };
  }

  async function bringUpToDate(online: boolean) {
    const earlier = diary.profile();
    if (earlier && upcomingDue) addUpcoming(earlier);
    if (earlier && online) await askServer(earlier);

    // Everything is read afresh, since the diary may have changed meanwhile.
    const profile = diary.profile();
    if (!profile) return;
    const days = [...due].map((date) => recompute(date, profile));
    const spares = [...received]
      .filter((date) => !due.has(date))
      .flatMap((date) => spareCopies(legsOn(diary, date)));
    const edits = [...days.flatMap((day) => day.edits), ...spares.map(removal)];
    received.clear();
    for (const { date, whole } of days) if (whole) due.delete(date);
    if (edits.length > 0) {
      // Planning does without stored legs, so a failed save only waits.
      await save(edits).catch(() => days.forEach(({ date }) => due.add(date)));
    }
    storeDue();
  }

  return {
    /** Notes the days that changes touch. True if any of them matters here. */
    note(changes: RowChange[], local: boolean) {
      const timeZone = diary.profile()?.timeZone ?? 'UTC';
      const today = localDateOf(now(), timeZone);
      let matters = false;
      // A past day is left to the phone that changed it.
      const touch = (dates: Set<LocalDate>, date: LocalDate) => {
        if (!local && date < today) return;
        dates.add(date);
        matters = true;
      };
      for (const change of changes) {
        if (change.table === 'business-profiles') {
          if (differ(change, routeFields.profile)) matters = upcomingDue = true;
        } else if (change.table === 'travel-legs') {
          if (change.after && !local) touch(received, change.after.date);
        } else if (change.table === 'appointments') {
          if (!differ(change, routeFields.visit)) continue;
          for (const visit of [change.before, change.after]) {
            if (visit) touch(due, dateOfVisit(visit, timeZone));
          }
        }
      }
      if (local && matters) storeDue();
      return matters;
    },

    /** For when the map may have changed, or the server is back. */
    noteUpcoming() {
      upcomingDue = true;
    },

    /**
     * Brings the noted days up to date, as far as the server answers. Call it
     * on a whole diary only.
     */
    run: (online: boolean) => inTurn(() => bringUpToDate(online)),
  };
}
