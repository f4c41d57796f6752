import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueuedWrite, Refusal } from '../disk/stored';

export interface SyncState {
  /** The phone has a connection, and the server answered the last try. */
  online: boolean;
  syncing: boolean;
  /** The whole diary is on this phone. */
  complete: boolean;
  /** How many changes are still to be sent. */
  waiting: number;
  /** The first few of them. */
  nextWrites: QueuedWrite[];
  /** How many were sent since the queue was last empty. */
  sent: number;
  /** How many rows a pull of several pages has brought so far. */
  received: number;
  /** How many changes the server would not take. */
  refused: number;
  refusals: Refusal[];
  /** Why the last try failed, unless it was for want of a connection. */
  problem: string | null;
  /** When the phone was last up to date, since the app opened. */
  syncedAt: number | null;
}

export const initialSyncState: SyncState = {
  online: true,
  syncing: false,
  complete: false,
  waiting: 0,
  nextWrites: [],
  sent: 0,
  received: 0,
  refused: 0,
  refusals: [],
  problem: null,
  syncedAt: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: initialSyncState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<SyncState>>) => {
      Object.assign(state, payload);
    },
    counted: (state, { payload: waiting }: PayloadAction<number>) => {
      state.sent =
        waiting === 0 ? 0 : state.sent + Math.max(0, state.waiting - waiting);
      state.waiting = waiting;
    },
    answered: (state, { payload: rows }: PayloadAction<number>) => {
      state.online = true;
      state.received += rows;
    },
  },
});
