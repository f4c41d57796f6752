import type { Api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { isDerived } from '@roundbrush/core/sync/record-kinds';
import { createCache } from './cache';
import type { Device } from './device';
import { createDiary } from './diary/diary';
import { View } from './diary/view';
import { warmUp } from './diary/warm-up';
import { openDisk } from './disk/disk';
import { itemsOf } from './disk/page';
import type { Lists, Stored } from './disk/stored';
import type { Save } from './edits';
import { createSave } from './save';
import { accountSlice, type StateStore } from './state';
import { createExchange } from './sync/exchange';
import { createRefusals } from './sync/refusals';
import { startScheduler } from './sync/scheduler';
import { initialSyncState, syncSlice, type SyncState } from './sync/status';

const { changed, counted, answered } = syncSlice.actions;

function afterFailure(failure: unknown): Partial<SyncState> {
  if (failure instanceof ApiError) {
    // Either Sign-in is about to show, or a new password has brought a new token.
    if (failure.status === 401) return {};
    return {
      online: false,
      problem: failure.status === 0 ? null : failure.message,
    };
  }
  return {
    problem:
      'This phone could not store what the server sent. Its storage may be full.',
  };
}

export type OpenDiary = Awaited<ReturnType<typeof openDiary>>;

/** Opens one user's diary and keeps it in sync until it is closed. */
export async function openDiary(
  device: Device,
  api: Api,
  { dispatch }: StateStore,
  userId: string,
) {
  const view = new View(userId);
  const { diary, announce } = createDiary(view, userId);
  let shown = false;
  let reportedRefusals: Lists['refused'] | undefined;

  function report({ progress, lists }: Stored) {
    const waiting = [...itemsOf(lists.queue)].filter(
      (write) =>
        !isDerived(write.table) && (progress.complete || !write.reoffer),
    );
    if (lists.refused !== reportedRefusals) {
      const refusals = [...itemsOf((reportedRefusals = lists.refused))];
      dispatch(changed({ refusals, refused: refusals.length }));
    }
    dispatch(counted(waiting.length));
    dispatch(changed({ complete: progress.complete }));
    const next = diary.profile() ? 'ready' : 'setup';
    dispatch(
      accountSlice.actions.changed({
        stage: progress.usable ? next : 'first-sync',
      }),
    );
  }

  const disk = await openDisk(device.storage, userId, (stored, local) => {
    announce(view.show(stored.lists), local);
    if (shown) report(stored);
  });

  dispatch(changed(initialSyncState));
  const { round, lastReading } = createExchange({
    device,
    api,
    disk,
    view,
    onReceived: (rows) => shown && dispatch(answered(rows)),
  });
  const scheduler = startScheduler({
    device,
    round,
    onStart: () => dispatch(changed({ syncing: true, received: 0 })),
    onEnd(failure) {
      const outcome = failure
        ? afterFailure(failure)
        : { problem: null, syncedAt: device.now() };
      dispatch(changed({ syncing: false, ...outcome }));
    },
  });
  const saveWith = createSave({
    device,
    userId,
    disk,
    view,
    lastReading,
    onQueued: scheduler.syncNow,
  });
  const save: Save = (edits) => saveWith(edits);

  const stoppers = [
    scheduler.stop,
    warmUp(view, device.after),
    device.watchConnection((connected) => {
      if (!connected) dispatch(changed({ online: false }));
    }),
  ];
  // Leftovers only take room, so a sweep that fails can wait for the next start.
  disk.sweep().catch(() => {});

  return {
    userId,
    diary,
    save,
    cache: createCache(disk),
    refusals: createRefusals(disk, saveWith),
    syncNow: scheduler.syncNow,
    /** Moves the app on to this diary's screens. */
    show() {
      shown = true;
      report(disk.stored);
    },
    close() {
      shown = false;
      for (const stop of stoppers) stop();
      return disk.close();
    },
  };
}
