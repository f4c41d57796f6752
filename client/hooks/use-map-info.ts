import type { MapReply } from '@roundbrush/core/api/geography';
import { useEffect } from 'react';
import { watchForeground } from '@/services/foreground';
import { useApi } from './use-api';
import { useCache, useCached } from './use-cache';
import { useOnline } from './use-sync-state';

export { hasGoogleMap } from '@/services/google-map';

const KEY = 'map';
const REFRESH_MS = 5 * 60_000;

/** The server's map: null if it has none, undefined until it first answers. */
export const useMapInfo = () => useCached<MapReply>(KEY)?.map;

/** Asks for the map again on reconnect, on foreground, and now and then. */
export function useMapInfoKeeper() {
  const api = useApi();
  const cache = useCache();
  const online = useOnline();

  useEffect(() => {
    if (!online) return;
    async function refresh() {
      // Without an answer, what is known stays.
      const reply = await api.map().catch(() => null);
      if (reply && JSON.stringify(reply) !== JSON.stringify(cache.get(KEY))) {
        cache.set(KEY, reply);
      }
    }
    void refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    const unwatch = watchForeground((inView) => inView && refresh());
    return () => {
      clearInterval(timer);
      unwatch();
    };
  }, [api, cache, online]);
}
