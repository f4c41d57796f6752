import { useEffect, useId, useSyncExternalStore } from 'react';
import { observable } from '@/services/observable';

const layers = observable<{ id: string; rank: number }[]>([]);

/** True for the mounted caller of the highest rank; of equals, the newest. */
export function useFrontLayer(rank: number) {
  const id = useId();
  useEffect(() => {
    const others = layers.get();
    layers.set([
      ...others.filter((layer) => layer.rank > rank),
      { id, rank },
      ...others.filter((layer) => layer.rank <= rank),
    ]);
    return () => layers.set(layers.get().filter((layer) => layer.id !== id));
  }, [id, rank]);
  return useSyncExternalStore(
    layers.subscribe,
    () => layers.get()[0]?.id === id,
  );
}
