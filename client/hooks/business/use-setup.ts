import { guessRegion } from '@roundbrush/core/business/regions';
import { rowsFromWeek, usualWeek } from '@roundbrush/core/business/week-hours';
import { homeFields, typedLocation } from '@roundbrush/core/places/location';
import { useState } from 'react';
import { device } from '@/services/device';
import { useAccount } from '../use-account';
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
  return { draft, change, finish };
}
