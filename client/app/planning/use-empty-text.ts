import { useComplete } from '@/hooks/use-sync-state';

/** A new phone may not have the day's visits yet, which is not having none. */
export const useEmptyText = () =>
  useComplete() ? 'No visits — tap + to book' : 'Loading visits…';
