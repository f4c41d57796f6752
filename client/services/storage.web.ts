import {
  createStore,
  delMany,
  getMany,
  keys,
  promisifyRequest,
} from 'idb-keyval';
import type { Storage } from './storage-types';

const STORE_NAME = 'diaries';

// AsyncStorage's web build is localStorage, which ends at 5 MB.
const database = createStore('roundbrush', STORE_NAME);
const otherTabs = new BroadcastChannel('roundbrush-diaries');

// Opens while the app is still starting. If it fails, the first read tries again.
const openEarly = async () => database('readonly', () => {});
openEarly().catch(() => {});

// By default a transaction completes before the system has written it out.
const durableTransaction = () =>
  database('readonly', ({ transaction: { db } }) =>
    db
      .transaction(STORE_NAME, 'readwrite', { durability: 'strict' })
      .objectStore(STORE_NAME),
  );

export const storage: Storage = {
  keys: () => keys<string>(database),
  read: async (wanted) =>
    (await getMany<string>(wanted, database)).map((text) => text ?? null),
  remove: (unwanted) => delMany(unwanted, database),

  // One transaction, so no other tab can write between the check and the head.
  async commit({ put, head, expected, remove }) {
    const entries = await durableTransaction();
    const current = await promisifyRequest(entries.get(head[0]));
    if ((current ?? null) !== expected) return false;
    for (const [key, text] of [...put, head]) entries.put(text, key);
    for (const key of remove) entries.delete(key);
    await promisifyRequest(entries.transaction);
    otherTabs.postMessage(null);
    // Asks the browser never to clear the diary to make room.
    if (expected === null) void navigator.storage?.persist();
    return true;
  },

  watch(listener) {
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};
