// Stored legs are only ever created and removed, never edited, so two phones
// cannot conflict over one. Where both made the same leg, both keep the same.
import type { Drive, Point } from '../places/point';
import type { Fields } from '../records/tables';
import type { TravelLeg } from '../records/types';
import { type LocalDate, toIso } from '../time/calendar';
import { type Pair, pairKey } from '../travel/pairs';
import type { Route } from '../travel/route';
import { samePoint } from '../travel/rule';
import type { Stop } from '../travel/stops';

/** A leg that the day needs, with the best figures at hand. */
export interface WantedLeg extends Pair {
  fromRef: string;
  toAppointmentId: string;
  drive: Drive;
}

const lastVisitOf = ({ visits }: Stop) =>
  visits.reduce((last, visit) => (last.end > visit.end ? last : visit));

/** A leg with an end that has no coordinates has no figures to store. */
export const wantedLegs = (route: Route, home: Point | null): WantedLeg[] =>
  route.legs.flatMap(({ from: origin, to: stop, drive }) => {
    const from = origin ? origin.point : home;
    if (!from || !stop.point || !drive) return [];
    return {
      from,
      to: stop.point,
      fromRef: origin ? lastVisitOf(origin).id : 'home',
      toAppointmentId: stop.visits[0].id,
      drive,
    };
  });

function endsOf({ fromLat, fromLng, toLat, toLng }: TravelLeg) {
  if (fromLat === null || fromLng === null) return null;
  if (toLat === null || toLng === null) return null;
  return pairKey({
    from: { lat: fromLat, lng: fromLng },
    to: { lat: toLat, lng: toLng },
  });
}

const driveOf = ({ distanceM, durationS, estimated }: Drive): Drive => ({
  distanceM,
  durationS,
  estimated,
});

const bestFirst = (a: TravelLeg, b: TravelLeg) =>
  Number(a.estimated) - Number(b.estimated) ||
  Date.parse(b.computedAt) - Date.parse(a.computedAt) ||
  (a.id < b.id ? -1 : 1);

/** The figures of stored legs, by the `pairKey` of their end points. */
export function drivesOf(legs: readonly TravelLeg[]) {
  const drives = new Map<string, Drive>();
  for (const leg of [...legs].sort(bestFirst)) {
    const ends = endsOf(leg);
    if (ends && !drives.has(ends)) drives.set(ends, driveOf(leg));
  }
  return drives;
}

const identity = (leg: TravelLeg | WantedLeg) =>
  `${leg.fromRef} ${leg.toAppointmentId} ${'from' in leg ? pairKey(leg) : endsOf(leg)}`;

function bestCopies(stored: readonly TravelLeg[]) {
  const worstFirst = [...stored].sort(bestFirst).reverse();
  return new Map(worstFirst.map((leg) => [identity(leg), leg]));
}

/** Of one day's legs, those that a better copy makes needless. */
export function spareCopies(stored: readonly TravelLeg[]) {
  const best = bestCopies(stored);
  return stored.filter((leg) => best.get(identity(leg)) !== leg);
}

export interface DayLegs {
  date: LocalDate;
  wanted: readonly WantedLeg[];
  stored: readonly TravelLeg[];
  /** Whether a wanted leg's figures are the server's, on the map `mapId`. */
  answered: (pair: Pair) => boolean;
  mapId: string | null;
  now: number;
}

/** What to remove and add, so that a day's stored legs are the wanted ones. */
export function legChanges(day: DayLegs) {
  const { date, stored, mapId } = day;
  const best = bestCopies(stored);
  const kept = new Set<TravelLeg>();
  const add: Fields<'travel-legs'>[] = [];
  for (const wanted of day.wanted) {
    const { from, to, fromRef, toAppointmentId, drive } = wanted;
    const leg = best.get(identity(wanted));
    // Staying put takes no time on any map.
    const sameMap = leg?.mapId === mapId || samePoint(from, to);
    const current = leg && sameMap && (drive.estimated || !leg.estimated);
    if (current || !day.answered(wanted)) {
      if (leg) kept.add(leg);
      continue;
    }
    add.push({
      date,
      fromRef,
      toAppointmentId,
      ...driveOf(drive),
      computedAt: toIso(day.now),
      fromLat: from.lat,
      fromLng: from.lng,
      toLat: to.lat,
      toLng: to.lng,
      mapId,
    });
  }
  return { add, remove: stored.filter((leg) => !kept.has(leg)) };
}
