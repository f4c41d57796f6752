import type { MapInfo } from '@roundbrush/core/api/geography';
import { fold } from '@roundbrush/core/text/fold';
import { labelOf } from '../addresses/label';
import type { FoundStreet } from './streets';

const TOWNS_NAMED = 3;
/** A town with less of the map than this, beside the largest, is a stray tag. */
const LEAST_SHARE = 0.03;

interface Town {
  size: number;
  longest: FoundStreet & { size: number };
}

/** Keeps just enough of each town to say which area a map covers. */
export function coverage() {
  const towns = new Map<string, Town>();
  let houses = 0;
  return {
    add(street: FoundStreet) {
      houses += street.houses.length;
      const key = fold(street.details.town ?? '');
      const size = street.houses.length + 1;
      const plain = street.houses.find((h) => /^[\d-]+$/.test(h.number!));
      const sample = { ...street, houses: plain ? [plain] : [], size };
      const town = towns.get(key) ?? { size: 0, longest: sample };
      town.size += size;
      if (size > town.longest.size) town.longest = sample;
      towns.set(key, town);
    },

    result(): Pick<MapInfo, 'area' | 'example' | 'center'> & {
      houses: number;
    } {
      const ranked = [...towns.values()].sort((a, b) => b.size - a.size);
      const names = ranked
        .filter(({ size }) => size >= LEAST_SHARE * ranked[0]!.size)
        .flatMap(({ longest }) => longest.details.town ?? [])
        .slice(0, TOWNS_NAMED);
      const street = ranked[0]?.longest;
      const { number = null, postcode = null } = street?.houses[0] ?? {};
      return {
        area:
          names.length > 0
            ? `the area around ${new Intl.ListFormat('en-GB').format(names)}`
            : 'an area with no named towns',
        example: street ? labelOf(street.details, number, postcode) : null,
        houses,
        center: street?.point ?? null,
      };
    },
  };
}
