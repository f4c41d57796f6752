import type { GeographyApi } from '@/services/api';
import type { GeocodeReply } from '@roundbrush/core/api/geography';
import { limits } from '@roundbrush/core/limits';
import { homeOf, pointOf } from '@roundbrush/core/places/location';
import type { AddressStatus, Profile } from '@roundbrush/core/records/types';
import type { Diary } from '../diary/diary';
import { type Edit, type Save, update } from '../edits';
import { located, locationFields } from './holders';
import { createWaitingList, type Waiting } from './waiting-list';

/** The first screen is drawn before the diary is gone through. */
const START_MS = 1500;
/** Between batches, the screen gets its turn. */
const PAUSE_MS = 100;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 60_000;

const unfound: AddressStatus[] = ['pending', 'not_found', 'ambiguous'];
const notByHand: AddressStatus[] = [...unfound, 'house', 'street'];
/** Stands for the map's id while a server that had one has none. */
const NO_MAP = 'none';

interface Parts {
  diary: Diary;
  save: Save;
  api: Pick<GeographyApi, 'geocodeBatch'>;
}

/** Locates pending addresses, and all but hand-set ones when the map changes. */
export function createAddressKeeper({ diary, save, api }: Parts) {
  const waiting = createWaitingList(diary);
  let gathered = false;
  /** The map of the server's last answer. Undefined until it has given one. */
  let answeredMap: string | null | undefined;
  let mapInDoubt = false;
  let allowed = false;
  let busy = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const answerEdit = (entry: Waiting, reply: GeocodeReply): Edit => ({
    kind: 'update',
    table: entry.table,
    id: entry.id,
    // Read when this save's turn comes, after any edit that was ahead of it.
    get fields() {
      return waiting.stands(entry)
        ? locationFields(entry.table, located(entry.location, reply))
        : {};
    },
  });

  function learnMap(mapId: string | null, profile: Profile) {
    const last = answeredMap === undefined ? profile.mapId : answeredMap;
    answeredMap = mapId;
    // A server that has lost its map must not cost her the places she has.
    if (!mapId || mapId === last) return;
    // With no earlier map, whatever is found was found on this one.
    waiting.gather(last || profile.mapId ? notByHand : unfound, Date.now());
  }

  async function askBatch(profile: Profile) {
    const batch = waiting.first(limits.geocodeBatch);
    const { mapId, results } = await api.geocodeBatch({
      addresses: batch.map(({ location }) => location.address!),
      near: pointOf(homeOf(profile)),
    });
    const edits = batch.flatMap((entry, i) =>
      waiting.stands(entry) && (mapId || !pointOf(entry.location))
        ? [answerEdit(entry, results[i]!)]
        : [],
    );
    if (edits.length > 0) await save(edits);
    waiting.strike(batch);
    learnMap(mapId, profile);

    // Noted last, so that a round that is cut short starts again.
    const done = mapId ?? (profile.mapId && NO_MAP);
    if (!anyWaiting() && done !== profile.mapId) {
      await save([update('business-profiles', profile.id, { mapId: done })]);
    }
  }

  const anyWaiting = () => waiting.first(1).length > 0;

  async function work() {
    timer = undefined;
    const profile = diary.profile();
    if (!profile) return;
    if (!gathered) waiting.gather(['pending'], Date.now());
    gathered = true;
    if (!anyWaiting() && !mapInDoubt) return;

    busy = true;
    mapInDoubt = false;
    try {
      await askBatch(profile);
      failures = 0;
    } catch {
      mapInDoubt = true;
      failures += 1;
    }
    busy = false;
    wake();
  }

  function delayMs() {
    if (failures === 0) return gathered || anyWaiting() ? PAUSE_MS : START_MS;
    return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS);
  }

  function wake() {
    const due = !gathered || mapInDoubt || anyWaiting();
    if (due && allowed && !busy) timer ??= setTimeout(work, delayMs());
  }

  return {
    /** Follows the diary until the returned function is called. */
    watch: () =>
      diary.subscribe((changes) => {
        waiting.follow(changes);
        wake();
      }),

    /** It works only while the phone is online and holds the whole diary. */
    allow(now: boolean) {
      allowed = now;
      failures = 0;
      clearTimeout(timer);
      timer = undefined;
      wake();
    },

    /** This may be old news, so it only prompts a question to the server. */
    hearOfMap(mapId: string) {
      if (mapId === (answeredMap ?? diary.profile()?.mapId)) return;
      mapInDoubt = true;
      wake();
    },
  };
}
