import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Storage } from './storage-types';

type KeyValues = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/**
 * Commits without transactions, which AsyncStorage lacks on iOS. Stopped at
 * any point, the head names either all the old entries or all the new ones.
 */
export function orderedStorage(values: KeyValues): Storage {
  async function read(keys: string[]) {
    if (keys.length === 0) return [];
    const found = new Map(await values.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  }

  async function remove(keys: string[]) {
    if (keys.length > 0) await values.multiRemove(keys);
  }

  return {
    keys: () => values.getAllKeys(),
    read,
    remove,
    async commit({ put, head, expected, remove: unused }) {
      const [current] = await read([head[0]]);
      if (current !== expected) return false;
      if (put.length > 0) await values.multiSet(put);
      await values.multiSet([head]);
      // The commit stands by now. Leftovers are swept after the next start.
      await remove(unused).catch(() => {});
      return true;
    },
  };
}
