import { useOpenDiary, useStore } from '../use-store';

export type { Refusal } from '@/store/disk/stored';
export { recordOf } from '@/store/sync/record-name';

/** Resolves when the try has ended, well or not. */
export const useSyncNow = () => useOpenDiary().syncNow;

export const useRefusalActions = () => useOpenDiary().refusals;

export function useRecovery() {
  const { reopen, startAfresh } = useStore();
  return { reopen, startAfresh };
}
