import type { Storage } from '@/services/storage-types';
import {
  configureStore,
  createAction,
  type Reducer,
  Tuple,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createTurns } from '../in-turn';
import { createEngine, Overtaken, type Persisted, wipe } from './engine';
import { nothingStored, STORAGE_VERSION, type Stored } from './stored';

const replaced = createAction<Stored>('disk/replaced');

// A plain reducer and no middleware: nothing may walk or freeze the pages.
const reducer: Reducer<Stored> = (state = nothingStored, action) =>
  replaced.match(action) ? action.payload : state;

export type Disk = Awaited<ReturnType<typeof openDisk>>;

/**
 * Opens a user's stored diary, or rejects with nothing written. `onStored`
 * hears of each state once it is on disk, the first one included.
 */
export async function openDisk(
  storage: Storage,
  userId: string,
  onStored: (stored: Stored, local: boolean) => void,
) {
  const engine = createEngine(storage, userId);
  const inTurn = createTurns();
  let writeFailure: Error | null = null;
  let closed = false;

  async function read() {
    const found = await engine.getItem();
    if (found && found._persist.version !== STORAGE_VERSION) {
      throw new Error(`Cannot read storage version ${found._persist.version}`);
    }
    return found;
  }

  // Read before redux-persist starts: it takes a failed read for an empty one.
  const first = await read();
  let stored: Stored = first ?? nothingStored;

  const config = {
    key: userId,
    version: STORAGE_VERSION,
    storage: {
      getItem: async () => stored,
      setItem: (_: string, state: Persisted) => engine.setItem(state),
      removeItem: () => wipe(storage, userId),
    },
    serialize: false,
    deserialize: false,
    timeout: 0,
    // IndexedDB can fail with null for its error.
    writeFailHandler: (error: Error | null) =>
      (writeFailure = error ?? new Error('The write failed')),
  };
  const store = configureStore({
    reducer: persistReducer(config, reducer),
    middleware: () => new Tuple(),
    devTools: false,
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>(
    (resolve) => {
      const started = persistStore(store, null, () => resolve(started));
    },
  );
  await persistor.flush();

  async function write(next: Stored) {
    writeFailure = null;
    store.dispatch(replaced(next));
    // This resolves even when the write has failed.
    await persistor.flush();
    if (writeFailure) throw writeFailure;
  }

  function accept(next: Stored, local: boolean) {
    stored = next;
    onStored(next, local);
  }

  const reread = async () => accept((await read()) ?? nothingStored, false);

  accept(stored, false);
  // If this read fails, the next commit is overtaken and reads again.
  const unwatch = storage.watch?.(() => void inTurn(reread).catch(() => {}));

  return {
    get stored() {
      return stored;
    },
    get closed() {
      return closed;
    },

    /**
     * Stores what `change` makes of the newest state, wholly or not at all.
     * If another tab gets in first, `change` is run again on that tab's state.
     */
    commit: (
      change: (stored: Stored) => Stored | Promise<Stored>,
      { local = false } = {},
    ) =>
      inTurn(async () => {
        if (closed) throw new Error('The diary is closed');
        for (;;) {
          const next = await change(stored);
          try {
            await write(next);
          } catch (error) {
            await write(stored);
            if (!(error instanceof Overtaken)) throw error;
            await reread();
            continue;
          }
          return accept(next, local);
        }
      }),

    sweep: () => inTurn(engine.sweep),

    /** Resolves once the commits already asked for have ended. */
    close() {
      unwatch?.();
      return inTurn(() => void (closed = true));
    },
  };
}
