import {
  type Drive,
  estimateDrive,
  type Point,
  straightLineM,
} from '@roundbrush/core/places/point';
import { LRUCache } from 'lru-cache';
import type { Pair } from '../geography';
import { type Fan, intoFans, pointKey } from './fans';
import { QUESTIONS_AT_ONCE, type Valhalla } from './valhalla';

const REMEMBERED_DRIVES = 50_000;
/** How far two front doors may stand back from the road, together. */
const SETBACK_M = 150;

const pairKey = ({ from, to }: Pair) => `${pointKey(from)} ${pointKey(to)}`;

const distinct = <Item>(items: Item[], key: (item: Item) => string) => [
  ...new Map(items.map((item) => [key(item), item])).values(),
];

const stopAt = ({ lat, lng }: Point) => ({
  lat,
  lon: lng,
  // By default a place off the map is moved to a road up to 35 km away.
  search_cutoff: 500,
  // Nobody parks on the motorway or in the tunnel that passes a house.
  search_filter: { max_road_class: 'trunk', exclude_tunnel: true },
});

export const estimate = ({ from, to }: Pair) => estimateDrive(from, to);

function toDrive(pair: Pair, km: number, seconds: number): Drive {
  const distanceM = Math.round(km * 1000);
  const straightM = Math.round(straightLineM(pair.from, pair.to));
  // Far shorter than the straight line: the road does not reach these places.
  if (distanceM < straightM - SETBACK_M) return estimate(pair);
  return {
    distanceM: Math.max(distanceM, straightM),
    durationS: Math.max(Math.round(seconds), straightM > 0 ? 1 : 0),
    estimated: false,
  };
}

/** Answers pairs by road, and with a marked estimate where no road joins them. */
export function roadDrives(valhalla: Valhalla) {
  const remembered = new LRUCache<string, Drive>({ max: REMEMBERED_DRIVES });

  /** One place with no road near it would fail its whole matrix. */
  async function besideRoads(pairs: Pair[]) {
    if (pairs.length <= 1) return pairs;
    const ends = pairs.flatMap(({ from, to }) => [from, to]);
    const points = distinct(ends, pointKey);
    const located = await valhalla.ask('locate', {
      locations: points.map(stopAt),
      costing: 'auto',
    });
    const onMap = new Set(
      points.filter((_, i) => located?.[i]?.edges?.length).map(pointKey),
    );
    return pairs.filter(
      ({ from, to }) => onMap.has(pointKey(from)) && onMap.has(pointKey(to)),
    );
  }

  async function measure({ shared, pairs }: Fan): Promise<Drive[]> {
    const stops = (end: keyof Pair) =>
      (end === shared ? pairs.slice(0, 1) : pairs).map((p) => stopAt(p[end]));
    const answer = await valhalla.ask('sources_to_targets', {
      sources: stops('from'),
      targets: stops('to'),
      costing: 'auto',
      units: 'kilometers',
    });
    if (!answer && pairs.length > 1) {
      // A place on an island, say. Halving finds it and spares the others.
      const half = Math.ceil(pairs.length / 2);
      return [
        ...(await measure({ shared, pairs: pairs.slice(0, half) })),
        ...(await measure({ shared, pairs: pairs.slice(half) })),
      ];
    }
    const cells = answer?.sources_to_targets.flat() ?? [];
    return pairs.map((pair, i) => {
      const { distance = null, time = null } = cells[i] ?? {};
      return distance === null || time === null
        ? estimate(pair)
        : toDrive(pair, distance, time);
    });
  }

  // Between two routes of nearly equal cost, Valhalla's choice can depend on the
  // rest of the matrix. The first answer stands, so a booking and its day agree.
  function firstAnswer(key: string, drive: Drive) {
    if (!remembered.has(key)) remembered.set(key, drive);
    return remembered.get(key);
  }

  return async (pairs: Pair[]): Promise<Drive[]> => {
    const drives = new Map(
      pairs.map(pairKey).map((key) => [key, remembered.get(key)]),
    );
    const unknown = distinct(pairs, pairKey).filter(
      (pair) => !drives.get(pairKey(pair)),
    );
    const fans = intoFans(await besideRoads(unknown)).values();
    async function takeFans() {
      for (const fan of fans) {
        for (const [i, drive] of (await measure(fan)).entries()) {
          const key = pairKey(fan.pairs[i]!);
          drives.set(key, firstAnswer(key, drive));
        }
      }
    }
    await Promise.all(Array.from({ length: QUESTIONS_AT_ONCE }, takeFans));
    return pairs.map((pair) => drives.get(pairKey(pair)) ?? estimate(pair));
  };
}
