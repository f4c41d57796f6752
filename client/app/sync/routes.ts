import type { Flow } from '../navigation/flow';
import { SyncStatus } from './sync-status';

export interface SyncParams {
  SyncStatus: undefined;
}

export const syncFlow: Flow<SyncParams> = {
  screens: { SyncStatus: () => SyncStatus },
};
