import type { GeocodeReply } from '@roundbrush/core/api/geography';
import type { Place } from '@roundbrush/core/places/location';
import { type Point, straightLineM } from '@roundbrush/core/places/point';
import { doubt, EQUAL_WITHIN } from './doubt';
import { labelOf } from './label';
import type { Reading } from './reading';

const MOST_CHOICES = 10;
const MOST_SUGGESTIONS = 6;

export const leastDoubt = (readings: Reading[]) =>
  Math.min(...readings.map((reading) => reading.doubt));

const placeOf = (reading: Reading): Place => ({
  label: labelOf(reading.street, reading.number, reading.postcode),
  lat: reading.point.lat,
  lng: reading.point.lng,
  precision: reading.precision,
});

// A shop and its building often carry one address with two spellings of the town.
const SAME_DOOR_M = 60;

/** The first `count` distinct places, by `rank` and then nearest first. */
function firstPlaces(
  readings: Reading[],
  rank: (reading: Reading) => number,
  near: Point | null | undefined,
  count: number,
) {
  const away = ({ point }: Reading) => (near ? straightLineM(near, point) : 0);
  const sorted = readings.toSorted(
    (a, b) => rank(a) - rank(b) || away(a) - away(b) || a.doubt - b.doubt,
  );
  const kept: (Reading & { place: Place })[] = [];
  for (const reading of sorted) {
    const place = placeOf(reading);
    const repeated = kept.some(
      (other) =>
        other.place.label === place.label ||
        (other.street.name === reading.street.name &&
          other.number === reading.number &&
          straightLineM(other.point, place) < SAME_DOOR_M),
    );
    if (!repeated) kept.push({ ...reading, place });
    if (kept.length === count) break;
  }
  return kept.map(({ place }) => place);
}

/** The match if one reading stands out, and otherwise the equal ones to choose from. */
export function choose(readings: Reading[], near?: Point | null): GeocodeReply {
  const least = leastDoubt(readings);
  const equal = readings.filter((r) => r.doubt <= least + EQUAL_WITHIN);
  const housesFirst = (r: Reading) => Number(r.precision === 'street');
  const candidates = firstPlaces(equal, housesFirst, near, MOST_CHOICES);
  const clear = candidates.length === 1 && equal.some((r) => r.sure);
  return { match: clear ? candidates[0]! : null, candidates };
}

/** What fits the typed text, nearest first, and after it what nearly fits. */
export function shortlist(readings: Reading[], near?: Point | null): Place[] {
  const least = leastDoubt(readings);
  return firstPlaces(
    readings.filter((reading) => reading.doubt < least + doubt.noNumber),
    (reading) => Number(reading.doubt > least + EQUAL_WITHIN),
    near,
    MOST_SUGGESTIONS,
  );
}
