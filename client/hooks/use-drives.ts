import { datesFrom, type LocalDate } from '@roundbrush/core/time/calendar';
import type { Pair } from '@roundbrush/core/travel/pairs';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { legsOn } from '@/store/travel/days';
import { lookupIn, RETRY_MS } from '@/store/travel/drive-book';
import { useDriveBook } from './planning/use-drive-book';
import { useToday } from './use-now';
import { useDiary } from './use-records';
import { useOnline } from './use-sync-state';

const USUAL_DAYS = 14;

function useStoredLegs(dates: readonly LocalDate[] | undefined) {
  const diary = useDiary();
  const today = useToday();
  // Legs are replaced and never edited, so their ids tell of every change.
  const ids = useSyncExternalStore(diary.subscribe, () =>
    (dates ?? datesFrom(today, USUAL_DAYS))
      .flatMap((date) => legsOn(diary, date))
      .map((leg) => leg.id)
      .join(),
  );
  return useMemo(
    () => ids.split(',').flatMap((id) => diary.row('travel-legs', id) ?? []),
    [diary, ids],
  );
}

/**
 * Drive times that never wait for the network. The missing `pairs` are asked
 * for together, and `drive` changes when the answer arrives. Until then it uses
 * the legs stored for `dates` (by default the next two weeks), else estimates.
 * `updated` is false when the server cannot be reached.
 */
export function useDrives(
  pairs: readonly Pair[],
  dates?: readonly LocalDate[],
) {
  const book = useDriveBook();
  const online = useOnline();
  const legs = useStoredLegs(dates);
  const { known, failed, lapses } = useSyncExternalStore(
    book.state.subscribe,
    book.state.get,
  );
  const unanswered = failed && !pairs.every((pair) => book.current(pair));

  useEffect(() => {
    if (online) void book.ask(pairs);
  }, [book, pairs, online, lapses]);

  useEffect(() => {
    if (!online || !unanswered) return;
    const timer = setInterval(() => void book.ask(pairs), RETRY_MS);
    return () => clearInterval(timer);
  }, [book, pairs, online, unanswered]);

  const drive = useMemo(() => lookupIn(known, legs), [known, legs]);
  return { drive, updated: online && !unanswered };
}
