// Geography with no map: fixed places, and straight lines at a set speed.
import type { MapInfo } from '@roundbrush/core/api/geography';
import type { Place } from '@roundbrush/core/places/location';
import { type Point, straightLineM } from '@roundbrush/core/places/point';
import type { Geography } from '@roundbrush/server/services/geography/geography';

/** A kilometre takes two minutes. */
export const SPEED_KMH = 30;

const origin = { lat: 52, lng: -20 };
const kmPerDegree = straightLineM(origin, { ...origin, lat: 53 }) / 1000;

const house = (label: string, eastKm: number, northKm: number): Place => ({
  label,
  lat: origin.lat + northKm / kmPerDegree,
  lng:
    origin.lng + eastKm / kmPerDegree / Math.cos((origin.lat * Math.PI) / 180),
  precision: 'house',
});

/** The first four lie on one line: home, 10 min, weir, 25 min, kiln, 5 min, orchard. */
export const places = {
  home: house('1 Comb Street, Ashwick', 0, 0),
  weir: house('27 Weir Lane, Brindle', 0, 5),
  kiln: house('4 Kiln Row, Coldharbour', 0, 17.5),
  orchard: house('9 Orchard Close, Coldharbour', 0, 20),
  weirNeighbour: house('29 Weir Lane, Brindle', 0.03, 5),
  /** With `millDunmere`, makes "12 Mill Road" a choice. */
  millAshwick: house('12 Mill Road, Ashwick', 1, 0),
  millDunmere: house('12 Mill Road, Dunmere', 8, -3),
  chapel: house('3 Chapel Walk, Ashwick', -0.6, 0.8),
  heron: house('15 Heron Way, Brindle', -1.5, 5.5),
  tannery: house('8 Tannery Yard, Dunmere', 8.4, -2.2),
  larch: house('41 Larch Avenue, Elmstead', -7, 2),
  beacon: house('2 Beacon Hill, Farthing End', -12, -16),
};

export const standInMap: MapInfo = {
  id: 'straight-lines',
  area: 'Ashwick and the villages around it',
  example: places.weir.label,
  center: origin,
  credit: null,
};

const words = (text: string): string[] =>
  text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/** The places whose words pass `fits`, nearest first. */
const placesWhere = (fits: (known: string[]) => boolean, near?: Point | null) =>
  Object.values(places)
    .filter((place) => fits(words(place.label)))
    .sort(
      (a, b) =>
        straightLineM(near ?? origin, a) - straightLineM(near ?? origin, b),
    );

export function straightLineGeography(): Geography {
  return {
    map: async () => standInMap,

    async geocode(address, near) {
      const typed = words(address);
      // The number and the street's two words are needed; the village is not.
      const candidates = placesWhere(
        (known) =>
          known.slice(0, 3).every((word) => typed.includes(word)) &&
          typed.every((word) => known.includes(word)),
        near,
      );
      return {
        match: candidates.length === 1 ? candidates[0]! : null,
        candidates,
      };
    },

    async suggest(text, near) {
      const typed = words(text);
      if (typed.length === 0) return [];
      return placesWhere(
        (known) =>
          typed.every((start) => known.some((word) => word.startsWith(start))),
        near,
      );
    },

    drives: async (pairs) =>
      pairs.map(({ from, to }) => {
        const distanceM = Math.round(straightLineM(from, to));
        const durationS = Math.round((distanceM * 3.6) / SPEED_KMH);
        return { distanceM, durationS, estimated: false };
      }),

    close: async () => {},
  };
}
