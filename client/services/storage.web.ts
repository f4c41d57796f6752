import {
  createStore,
  delMany,
  getMany,
  keys,
  promisifyRequest,
} from 'idb-keyval';
import type { Storage } from './storage-types';

// AsyncStorage's web build is localStorage, which ends at 5 MB.
const database = createStore('roundbrush', 'diaries');
const otherTabs = new BroadcastChannel('roundbrush-diaries');

export const storage: Storage = {
  keys: () => keys<string>(database),
  read: async (wanted) =>
    (await getMany<string>(wanted, database)).map((text) => text ?? null),
  remove: (unwanted) => delMany(unwanted, database),

  // One transaction, so no other tab can write between the check and the head.
  commit: ({ put, head, expected, remove }) =>
    database('readwrite', async (entries) => {
      const current = await promisifyRequest(entries.get(head[0]));
      if ((current ?? null) !== expected) return false;
      for (const [key, text] of [...put, head]) entries.put(text, key);
      for (const key of remove) entries.delete(key);
      await promisifyRequest(entries.transaction);
      otherTabs.postMessage(null);
      return true;
    }),

  watch(listener) {
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};
