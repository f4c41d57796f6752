import { guessRegion } from '@roundbrush/core/business/regions';
import { rowsFromWeek, usualWeek } from '@roundbrush/core/business/week-hours';
import {
  answeredLocation,
  homeFields,
  typedLocation,
} from '@roundbrush/core/places/location';
import { useState } from 'react';
import { device } from '@/services/device';
import { useAccount } from '../use-account';
import { useApi } from '../use-api';
import { create, useSave } from '../use-save';

const firstDraft = () => ({
  name: '',
  ...guessRegion(device),
  home: typedLocation(''),
  bufferMin: 15,
  week: usualWeek(),
});

export type SetupDraft = ReturnType<typeof firstDraft>;

export function useSetup() {
  const save = useSave();
  const api = useApi();
  const { user } = useAccount();
  const [draft, setDraft] = useState(firstDraft);

  function finish() {
    const { home, week, ...business } = draft;
    return save([
      create(
        'business-profiles',
        { ...business, ...homeFields(home) },
        user?.id,
      ),
      ...rowsFromWeek(week).map((row) => create('working-hours', row)),
    ]);
  }

  const change = (part: Partial<SetupDraft>) =>
    setDraft((before) => ({ ...before, ...part }));

  /** Looks up a home base that was typed out. False if it needs another look. */
  async function locateHome() {
    const { address, addressStatus } = draft.home;
    if (!address || addressStatus !== 'pending') return true;
    // With no answer it stays pending, and is looked up later.
    const reply = await api.geocode({ address }).catch(() => null);
    if (!reply) return true;
    setDraft((now) =>
      now.home.address === address
        ? { ...now, home: answeredLocation(address, reply) }
        : now,
    );
    return reply.match !== null;
  }

  return { draft, change, locateHome, finish };
}
