import { showNotice } from '../feedback';
import { useOpenDiary, useStore } from '../use-store';

export type { QueuedWrite, Refusal } from '@/store/disk/stored';
export { recordOf } from '@/store/sync/record-name';

/** For a button: a try that fails changes nothing on screen, so it says so. */
export function useSyncNow() {
  const { state } = useStore();
  const { syncNow } = useOpenDiary();
  return async () => {
    await syncNow();
    const { online, problem } = state.getState().sync;
    if (problem) showNotice({ text: 'Could not sync just now' });
    else if (!online)
      showNotice({ text: 'Could not reach the server just now' });
  };
}

export const useRefusalActions = () => useOpenDiary().refusals;

export function useRecovery() {
  const { reopen, startAfresh } = useStore();
  return { reopen, startAfresh };
}
