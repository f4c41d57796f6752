import { homeOf, type Place, pointOf } from '@roundbrush/core/places/location';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { GeocodeReply } from '@roundbrush/core/api/geography';
import { useApi } from '../use-api';
import { useProfileIfAny } from '../use-records';

export { currentPosition } from '@/services/position';

const TYPING_PAUSE_MS = 80;

export function useHomePoint() {
  const profile = useProfileIfAny();
  return useMemo(() => (profile ? pointOf(homeOf(profile)) : null), [profile]);
}

/** Places that begin like `text`, nearest to home base first. */
export function useSuggestions(text: string | null) {
  const api = useApi();
  const near = useHomePoint();
  const [places, setPlaces] = useState<Place[]>([]);
  const address = text && text.trim().length >= 3 ? text : null;

  useEffect(() => {
    let current = true;
    const timer = setTimeout(async () => {
      // Suggestions are a help only: with no signal, the address is typed out.
      const reply = address
        ? await api.suggest({ address, near }).catch(() => null)
        : null;
      if (current) setPlaces(reply?.places ?? []);
    }, TYPING_PAUSE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [api, address, near]);

  return address ? places : [];
}

/** Looks `address` up. An answer that comes after it has changed is dropped. */
export function useGeocode(
  address: string | null,
  onAnswer: (reply: GeocodeReply) => void,
) {
  const api = useApi();
  const near = useHomePoint();
  const answer = useEffectEvent(onAnswer);
  const [last, setLast] = useState<{
    address: string;
    reply: GeocodeReply | null;
  }>();

  useEffect(() => {
    if (!address) return;
    let current = true;
    void api
      .geocode({ address, near })
      .catch(() => null)
      .then((reply) => {
        if (!current) return;
        setLast({ address, reply });
        if (reply) answer(reply);
      });
    return () => {
      current = false;
    };
  }, [api, address, near]);

  return (last?.address === address && last?.reply?.candidates) || [];
}
