import type { State } from '@/store/state';
import type { Store } from '@/store/store';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

export const StoreContext = createContext<Store | null>(null);

export const useStoreState = useSelector.withTypes<State>();

export function useStore() {
  const store = useContext(StoreContext);
  if (!store) throw new Error('There is no StoreProvider above this component');
  return store;
}

/** Null until someone has signed in. */
export function useOpenDiaryIfAny() {
  const store = useStore();
  return useSyncExternalStore(store.state.subscribe, store.opened);
}

export function useOpenDiary() {
  const open = useOpenDiaryIfAny();
  if (!open) throw new Error('No diary is open before sign-in');
  return open;
}
