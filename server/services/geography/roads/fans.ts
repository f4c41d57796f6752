import type { Point } from '@roundbrush/core/places/point';
import type { Pair } from '../geography';

export const pointKey = ({ lat, lng }: Point) => `${lat},${lng}`;

/** Pairs that share one end, and so make one row or column of a matrix. */
export interface Fan {
  shared: keyof Pair;
  pairs: Pair[];
}

// Wider fans are no quicker a pair, take more memory, and keep other
// hairdressers waiting longer for their turn.
const WIDEST_FAN = 25;

/** Groups pairs by whichever of their ends has more company. */
export function intoFans(pairs: Pair[]): Fan[] {
  const keyOf = (pair: Pair, end: keyof Pair) => end + pointKey(pair[end]);
  const uses = new Map<string, number>();
  for (const pair of pairs) {
    for (const key of [keyOf(pair, 'from'), keyOf(pair, 'to')]) {
      uses.set(key, (uses.get(key) ?? 0) + 1);
    }
  }

  const fans: Fan[] = [];
  const filling = new Map<string, Fan>();
  for (const pair of pairs) {
    const company = (end: keyof Pair) => uses.get(keyOf(pair, end))!;
    const shared = company('to') > company('from') ? 'to' : 'from';
    let fan = filling.get(keyOf(pair, shared));
    if (!fan || fan.pairs.length === WIDEST_FAN) {
      fan = { shared, pairs: [] };
      filling.set(keyOf(pair, shared), fan);
      fans.push(fan);
    }
    fan.pairs.push(pair);
  }
  return fans;
}
