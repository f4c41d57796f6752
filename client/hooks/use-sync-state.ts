import { useStoreState } from './use-store';

export type { SyncState } from '@/store/sync/status';

export const useSyncState = () => useStoreState((state) => state.sync);

// These two cause no render at each step of a sync.
export const useOnline = () => useStoreState((state) => state.sync.online);
export const useComplete = () => useStoreState((state) => state.sync.complete);
