import type { Flow } from '../navigation/flow';

export interface SyncParams {
  SyncStatus: undefined;
}

export const syncFlow: Flow<SyncParams> = { screens: {} };
