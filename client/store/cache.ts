import type { Disk } from './disk/disk';
import { appended, itemsOf, revised } from './disk/page';
import { withLists } from './disk/stored';

/** Small values that stay on this phone, and that it can do without. */
export interface Cache {
  get<Value>(key: string): Value | undefined;
  /** Takes effect at once, and is stored soon after. Undefined removes the key. */
  set(key: string, value: unknown): void;
  subscribe(listener: () => void): () => void;
}

export function createCache(disk: Disk): Cache {
  const values = new Map(itemsOf(disk.stored.lists.cache));
  const unsaved = new Set<string>();
  const listeners = new Set<() => void>();

  async function store() {
    let keys: Set<string> | undefined;
    await disk.commit((stored) => {
      // Taken in the disk's turn, so a burst of sets makes one write.
      if (!keys) {
        keys = new Set(unsaved);
        unsaved.clear();
      }
      const others = revised(stored.lists.cache, (entry) =>
        keys?.has(entry[0]) ? null : entry,
      );
      const entries = [...keys]
        .filter((key) => values.get(key) !== undefined)
        .map((key): [string, unknown] => [key, values.get(key)]);
      return withLists(stored, { cache: appended(others, entries) });
    });
  }

  return {
    get: <Value>(key: string) => values.get(key) as Value | undefined,
    set(key, value) {
      values.set(key, value);
      // A value that cannot be stored still serves until the app closes.
      if (unsaved.size === 0) store().catch(() => {});
      unsaved.add(key);
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
