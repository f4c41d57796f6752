import { MINUTE_MS } from '@roundbrush/core/time/calendar';
import { useSyncExternalStore } from 'react';
import { watchForeground } from '@/services/foreground';
import { useFormat } from './use-format';

function onTick(listener: () => void) {
  const timer = setInterval(listener, 10_000);
  const unwatch = watchForeground(listener);
  return () => {
    clearInterval(timer);
    unwatch();
  };
}

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The start of the current minute. */
export const useNow = () => useSyncExternalStore(onTick, thisMinute);

/** Today's date in the business's zone. */
export function useToday() {
  const format = useFormat();
  return useSyncExternalStore(onTick, () => format.dateOf(thisMinute()));
}
