export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export class Tally {
  private counts = new Map<string, number>();

  add(value: string | null, times = 1) {
    if (value) this.counts.set(value, (this.counts.get(value) ?? 0) + times);
  }

  /** The distinct values, the commonest first. */
  ranked() {
    return [...this.counts].sort((a, b) => b[1] - a[1]).map(([value]) => value);
  }
}

export function commonest(values: (string | null)[]) {
  const tally = new Tally();
  for (const value of values) tally.add(value);
  return tally.ranked();
}
