import { hasOwnPath, photoIdOf } from '@roundbrush/core/visits/photo';
import type { Diary } from '../diary/diary';
import type { StateStore } from '../state';

interface Parts {
  diary: Diary;
  state: StateStore;
  listFiles(): Promise<string[]>;
  removeFile(path: string): Promise<void>;
}

/**
 * Removes the files of deleted photos, until the returned function is called.
 *
 * A row can be missing without being deleted: not fetched yet, set aside after
 * a refusal, or on its way to a merged client. So only a deletion made here
 * acts at once. Other files wait for a sync that leaves nothing open.
 */
export function keepPhotoFiles({ diary, state, listFiles, removeFile }: Parts) {
  const doubtful = new Set<string>();
  const remove = (path: string) =>
    removeFile(path).catch(() => doubtful.add(path));
  let stopped = false;

  function sweep() {
    const { complete, syncedAt, syncing, waiting, refused } =
      state.getState().sync;
    const settled = complete && syncedAt && !syncing && waiting + refused === 0;
    if (stopped || !settled) return;
    for (const path of doubtful) {
      if (!diary.row('gallery-photos', photoIdOf(path))) void remove(path);
    }
    doubtful.clear();
  }

  const unwatchRows = diary.subscribe((changes, local) => {
    for (const { table, before, after } of changes) {
      if (table !== 'gallery-photos' || after || !before) continue;
      if (!hasOwnPath(before)) continue;
      if (local) void remove(before.localPath);
      else doubtful.add(before.localPath);
    }
  });

  let lastSync = state.getState().sync;
  const unwatchSync = state.subscribe(() => {
    const wasSyncing = lastSync.syncing;
    lastSync = state.getState().sync;
    if (wasSyncing) sweep();
  });

  // The app may have closed between a row's deletion and its file's. If the
  // folder cannot be read now, such a file waits for the next start.
  listFiles().then(
    (paths) => {
      for (const path of paths) doubtful.add(path);
      sweep();
    },
    () => {},
  );

  return () => {
    stopped = true;
    unwatchRows();
    unwatchSync();
  };
}
