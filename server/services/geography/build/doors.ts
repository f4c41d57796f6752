import { straightLineM } from '@roundbrush/core/places/point';
import { listedNumbers, numberKey } from '../addresses/house-number';
import type { House } from '../addresses/street';
import { middleOf } from './grid';
import type { FoundStreet } from './streets';
import { commonest, groupBy } from './tally';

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

/** A building, its entrances and its shops often all carry its number. */
function withoutRepeats(namesakes: House[]): House[] {
  const buildings: [House, ...House[]][] = [];
  for (const house of namesakes) {
    const same = buildings.find(
      ([other]) =>
        !other.postcode ||
        !house.postcode ||
        other.postcode === house.postcode ||
        straightLineM(other, house) < SAME_HOUSE_M,
    );
    if (same) same.push(house);
    else buildings.push([house]);
  }
  return buildings.map((parts) => ({
    ...parts[0],
    ...(parts.length > 2 && middleOf(parts)),
    postcode: commonest(parts.map(({ postcode }) => postcode))[0] ?? null,
  }));
}

/** A street's houses, by the keys that find them. */
export function doorsOf({ houses, details }: FoundStreet) {
  const listed = houses.flatMap(({ number: tag, postcode, lat, lng }) =>
    listedNumbers(tag!).map((number) => ({ number, postcode, lat, lng })),
  );
  const doors = groupBy<House>(listed, ({ number }) => numberKey(number));
  for (const [key, namesakes] of doors) {
    if (namesakes.length > 1) doors.set(key, withoutRepeats(namesakes));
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
