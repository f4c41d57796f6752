import { createAddressKeeper } from '@/store/addresses/keeper';
import { useEffect, useMemo } from 'react';
import { useApi } from '../use-api';
import { useMapInfo } from '../use-map-info';
import { useDiary } from '../use-records';
import { useSave } from '../use-save';
import { useComplete, useOnline } from '../use-sync-state';

export function useAddressKeeper() {
  const diary = useDiary();
  const save = useSave();
  const api = useApi();
  const online = useOnline();
  const complete = useComplete();
  const mapId = useMapInfo()?.id;
  const keeper = useMemo(
    () => createAddressKeeper({ diary, save, api }),
    [diary, save, api],
  );

  useEffect(() => keeper.watch(), [keeper]);

  useEffect(() => {
    keeper.allow(online && complete);
    return () => keeper.allow(false);
  }, [keeper, online, complete]);

  useEffect(() => {
    if (mapId) keeper.hearOfMap(mapId);
  }, [keeper, mapId]);
}
