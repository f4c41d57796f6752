import {
  configureStore,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { User } from '@roundbrush/core/api/accounts';
import { syncSlice } from './sync/status';

export type Stage =
  'starting' | 'signed-out' | 'unreadable' | 'first-sync' | 'setup' | 'ready';

interface AccountState {
  stage: Stage;
  /** Kept when the sign-in has expired, so that the form can offer the address. */
  user: User | null;
  /** The server ended the sign-in. */
  expired: boolean;
}

const initialState: AccountState = {
  stage: 'starting',
  user: null,
  expired: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<AccountState>>) => {
      Object.assign(state, payload);
    },
  },
});

/** The state that is not stored: who is signed in, and how sync is doing. */
export const createState = () =>
  configureStore({
    reducer: { account: accountSlice.reducer, sync: syncSlice.reducer },
    // These checks would walk every refused write at each step of a sync.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });

export type StateStore = ReturnType<typeof createState>;
export type State = ReturnType<StateStore['getState']>;
