import { useSyncExternalStore } from 'react';
import { currentNotice, dismissNotice } from '@/services/notices';

export function useNotice() {
  const notice = useSyncExternalStore(
    currentNotice.subscribe,
    currentNotice.get,
  );
  return { notice, dismiss: () => dismissNotice(notice) };
}
