import { ApiError } from '@/services/api-error';
import { isDerived } from '@roundbrush/core/sync/record-kinds';
import { dequal } from 'dequal/lite';
import { itemsOf } from '../disk/page';
import type { Stored } from '../disk/stored';
import type { StateStore } from '../state';
import { syncSlice, type SyncState } from './status';

const { changed, counted } = syncSlice.actions;

const LISTED_WRITES = 10;

/** Makes the sync state say what is stored. */
export function reportStored(state: StateStore, { progress, lists }: Stored) {
  const { complete } = progress;
  // After a restore, most offers turn out needless once the pull is complete.
  const waiting = [...itemsOf(lists.queue)].filter(
    (write) => !isDerived(write.table) && (complete || !write.reoffer),
  );
  const nextWrites = waiting.slice(0, LISTED_WRITES);
  const refusals = [...itemsOf(lists.refused)];
  const known = state.getState().sync;

  if (!dequal(known.refusals, refusals))
    state.dispatch(changed({ refusals, refused: refusals.length }));
  if (!dequal(known.nextWrites, nextWrites))
    state.dispatch(changed({ nextWrites }));
  state.dispatch(counted(waiting.length));
  state.dispatch(changed({ complete }));
}

export function afterFailure(failure: unknown): Partial<SyncState> {
  if (!(failure instanceof ApiError)) {
    return {
      problem:
        'This phone could not store what the server sent. Its storage may be full.',
    };
  }
  // Either Sign-in is about to show, or a new password has brought a new token.
  if (failure.status === 401) return {};
  return {
    online: false,
    problem: failure.status === 0 ? null : failure.message,
  };
}
