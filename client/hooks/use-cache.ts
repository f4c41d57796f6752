import { useSyncExternalStore } from 'react';
import { useOpenDiary } from './use-store';

export type { Cache } from '@/store/cache';

export const useCache = () => useOpenDiary().cache;

export function useCached<Value>(key: string) {
  const cache = useCache();
  return useSyncExternalStore(cache.subscribe, () => cache.get<Value>(key));
}
