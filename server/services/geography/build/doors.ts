import { straightLineM } from '@roundbrush/core/places/point';
import { listedNumbers, numberKey } from '../addresses/house-number';
import type { House } from '../addresses/street';
import type { FoundStreet } from './streets';

/** Further apart than this, one number in two postcodes is two houses. */
const SAME_HOUSE_M = 150;
const LONGEST_RANGE = 20;
// Where a house is "1234/5" in the land register and "5" in the street.
const doubleNumbered = ['CZ', 'SK'];

/** The single numbers that "10-14" or "12/13" also answers to. */
function numbersWithin(number: string, country: string | null) {
  const [, first, joint, last] = /^(\d+) ?([-/]) ?(\d+)$/.exec(number) ?? [];
  if (!first || !last) return [];
  const span = Number(last) - Number(first);
  if (joint === '/') {
    const both = span === 1 || span === 2 || doubleNumbered.includes(country!);
    return both ? [first, last] : [first];
  }
  if (span < 1 || span > LONGEST_RANGE) return [first];
  const step = span % 2 === 0 ? 2 : 1;
  return Array.from({ length: span / step + 1 }, (_, i) =>
    String(Number(first) + i * step),
  );
}

/** A street's houses by the keys that find them, each once. */
export function doorsOf({ houses, details }: FoundStreet) {
  const doors = new Map<string, House[]>();
  for (const { number: listed, postcode, lat, lng } of houses) {
    for (const number of listedNumbers(listed!)) {
      const house = { number, postcode, lat, lng };
      const namesakes = doors.get(numberKey(number)) ?? [];
      const same = namesakes.find(
        (other) =>
          (other.postcode ?? postcode) === (postcode ?? other.postcode) ||
          straightLineM(other, house) < SAME_HOUSE_M,
      );
      if (same) same.postcode ??= postcode;
      else doors.set(numberKey(number), [...namesakes, house]);
    }
  }

  // Where nearly every number has a hyphen, as in Queens, "90-94" is one house.
  const compound = [...doors].filter(([key]) => key.includes('-'));
  if (compound.length > Math.max(5, 0.8 * doors.size)) return doors;
  for (const [, namesakes] of compound) {
    for (const number of numbersWithin(namesakes[0]!.number, details.country)) {
      if (!doors.has(numberKey(number)))
        doors.set(numberKey(number), namesakes);
    }
  }
  return doors;
}
