import type { Point } from '@roundbrush/core/places/point';
import { latitude, longitude } from '@roundbrush/core/records/fields';
import { z } from 'zod';
import type { Addresses } from '../geography';
import { remoteEngine } from '../remote';
import { flatTokens, listedNumbers, numberKey } from './house-number';
import { readQuery } from './query';
import { choose, shortlist } from './ranking';
import { readingsOf } from './reading';
import type { Street } from './street';
import { nameReader } from './street-name';

const RESULTS_ASKED_FOR = 20;

const text = z.string().optional();
const feature = z.object({
  geometry: z.object({ coordinates: z.tuple([longitude, latitude]) }),
  properties: z.object({
    name: text,
    housenumber: text,
    street: text,
    postcode: text,
    locality: text,
    district: text,
    city: text,
    countrycode: z
      .string()
      .regex(/^[a-z]{2}$/i)
      .toUpperCase()
      .optional(),
    osm_key: text,
  }),
});
const answer = z.object({ features: z.array(feature) });

/** A result as a street with one house, or with none. */
function streetOf({ geometry, properties }: z.output<typeof feature>) {
  const { housenumber, postcode = null, locality, district } = properties;
  const isRoad = properties.osm_key === 'highway' && !housenumber;
  const name = properties.street ?? (isRoad ? properties.name : undefined);
  if (!name) return [];
  const [lng, lat] = geometry.coordinates;
  return {
    name,
    lat,
    lng,
    town: properties.city ?? district ?? locality ?? null,
    district: null,
    country: properties.countrycode ?? null,
    postcodes: postcode ? [postcode] : [],
    nearby: [locality, district].filter((place) => place !== undefined),
    numbered: true,
    stray: false,
    houses: (key) =>
      listedNumbers(housenumber ?? '')
        .filter((number) => numberKey(number) === key)
        .map((number) => ({ number, postcode, lat, lng })),
    neighbour: () => undefined,
  } satisfies Street;
}

/**
 * Looks addresses up on a Photon server. Photon answers with whatever is most
 * alike, so its results are held to the same rules as the index's.
 */
export function photonAddresses(url: string): Addresses {
  const call = remoteEngine('PHOTON_URL', url);

  async function search(q: string, near?: Point | null) {
    const params = new URLSearchParams([
      ['q', q],
      ['limit', String(RESULTS_ASKED_FOR)],
      ['layer', 'house'],
      ['layer', 'street'],
    ]);
    if (near) {
      params.set('lat', String(near.lat));
      params.set('lon', String(near.lng));
    }
    const { features } = await call(`/api?${params}`, answer.parse);
    return features.flatMap(streetOf);
  }

  async function read(typed: string, unfinished: boolean, near?: Point | null) {
    const query = readQuery(typed, unfinished);
    const readName = nameReader(query);
    const readingsFor = async (q: string) =>
      (await search(q, near)).flatMap((street) =>
        readName(street.name).flatMap((name) =>
          readingsOf(query, name, street),
        ),
      );
    if (query.tokens.length === 0) return [];

    const readings = await readingsFor(typed);
    if (readings.some(({ precision }) => precision === 'house'))
      return readings;
    // Photon wants nearly every word to match, and knows no flats or floors.
    const flat = flatTokens(query.tokens);
    const plain = query.tokens.filter((t) => !flat.has(t) && !t.remark);
    if ([0, query.tokens.length].includes(plain.length)) return readings;
    const again = await readingsFor(plain.map(({ word }) => word).join(' '));
    return [...readings, ...again];
  }

  return {
    geocode: async (address, near) =>
      choose(await read(address, false, near), near),
    suggest: async (typed, near) =>
      shortlist(await read(typed, true, near), near),
  };
}
