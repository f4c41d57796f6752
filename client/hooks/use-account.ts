import { useMemo } from 'react';
import { useStore, useStoreState } from './use-store';

export { ApiError } from '@/services/api-error';
export type { Stage } from '@/store/state';

export const useStage = () => useStoreState((state) => state.account.stage);

/** Who is signed in, and the account's calls. These reject with an `ApiError`. */
export function useAccount() {
  const { account } = useStore();
  const user = useStoreState((state) => state.account.user);
  const expired = useStoreState((state) => state.account.expired);
  return useMemo(
    () => ({ user, expired, ...account }),
    [user, expired, account],
  );
}
