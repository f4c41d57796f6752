import type { DrivesReply } from '@roundbrush/core/api/geography';
import { limits } from '@roundbrush/core/limits';
import {
  type Drive,
  type DriveLookup,
  estimateDrive,
} from '@roundbrush/core/places/point';
import { drivesOf } from '@roundbrush/core/planning/stored-legs';
import type { TravelLeg } from '@roundbrush/core/records/types';
import { type Pair, pairKey } from '@roundbrush/core/travel/pairs';
import { observable } from '@/services/observable';

/** Some 250 KB on disk, and months of bookings. */
export const MAX_DRIVES = 4000;
/** The pause before an unanswered request is made again. */
export const RETRY_MS = 20_000;

export interface SavedDrives {
  mapId: string | null;
  /** The longest unused first. */
  roads: [key: string, distanceM: number, durationS: number][];
}

interface DriveSources {
  saved: SavedDrives | undefined;
  persist: (drives: SavedDrives) => void;
  request: (body: { pairs: Pair[] }) => Promise<DrivesReply>;
}

interface BookState {
  /** The last answer, fit to show even if the map may have changed since. */
  known: (key: string) => Drive | undefined;
  /** Whether the latest request went unanswered. */
  failed: boolean;
  /** Rises when answers lapse, so that whoever shows them asks again. */
  lapses: number;
}

/** The server's answers for pairs of places, all from one map. */
export class DriveBook {
  /** The map that the answers came from. */
  mapId: string | null;
  readonly state = observable<BookState>({
    known: (key) => this.drives.get(key),
    failed: false,
    lapses: 0,
  });

  private drives = new Map<string, Drive>();
  private asking = new Map<string, Promise<void>>();
  private doubted = false;

  constructor(private sources: DriveSources) {
    this.mapId = sources.saved?.mapId ?? null;
    for (const [key, distanceM, durationS] of sources.saved?.roads ?? []) {
      this.drives.set(key, { distanceM, durationS, estimated: false });
    }
  }

  /** The answer, unless the map may have changed since. */
  current(pair: Pair) {
    return this.doubted ? undefined : this.drives.get(pairKey(pair));
  }

  /**
   * Takes word of a map. That word may itself be old, so nothing is dropped:
   * drives are asked for again, and the server's reply settles it.
   */
  hearOfMap(mapId: string | null) {
    if (mapId === this.mapId || this.doubted) return;
    this.doubted = true;
    this.lapse();
  }

  /** The server also estimates while its router restarts, so these don't last. */
  forgetEstimates() {
    for (const [key, drive] of this.drives) {
      if (drive.estimated) this.drives.delete(key);
    }
    this.lapse();
  }

  /** Asks for the pairs that have no current answer. Never rejects. */
  async ask(pairs: readonly Pair[]) {
    const missing = new Map<string, Pair>();
    const waits = new Set<Promise<void>>();
    for (const pair of pairs) {
      const key = pairKey(pair);
      const drive = this.drives.get(key);
      const asked = this.asking.get(key);
      if (drive && !this.doubted) this.keep(key, drive);
      else if (asked) waits.add(asked);
      else missing.set(key, pair);
    }
    const queue = [...missing.values()];
    while (queue.length > 0) {
      const batch = queue.splice(0, limits.drivePairs);
      const wait = this.fetch(batch);
      for (const pair of batch) this.asking.set(pairKey(pair), wait);
      waits.add(wait);
    }
    await Promise.all(waits);
  }

  private async fetch(pairs: Pair[]) {
    const reply = await this.sources.request({ pairs }).catch(() => null);
    const keys = pairs.map(pairKey);
    for (const key of keys) this.asking.delete(key);
    if (reply) this.learn(keys, reply);
    else if (!this.state.get().failed) this.announce({ failed: true });
  }

  private learn(keys: string[], { mapId, drives }: DrivesReply) {
    const newMap = mapId !== this.mapId;
    if (newMap) this.drives.clear();
    this.mapId = mapId;
    this.doubted = false;
    keys.forEach((key, index) => {
      const drive = drives[index];
      if (drive) this.keep(key, drive);
    });
    for (const key of this.drives.keys()) {
      if (this.drives.size <= MAX_DRIVES) break;
      this.drives.delete(key);
    }
    this.sources.persist({
      mapId,
      roads: [...this.drives]
        .filter(([, drive]) => !drive.estimated)
        .map(([key, drive]) => [key, drive.distanceM, drive.durationS]),
    });
    // A new `known`, so that whatever was worked out with the old one is redone.
    this.announce({ known: (key) => this.drives.get(key), failed: false });
    if (newMap) this.lapse();
  }

  /** A Map keeps the order of insertion, so the longest unused comes first. */
  private keep(key: string, drive: Drive) {
    this.drives.delete(key);
    this.drives.set(key, drive);
  }

  private lapse() {
    this.announce({ lapses: this.state.get().lapses + 1 });
  }

  private announce(change: Partial<BookState>) {
    this.state.set({ ...this.state.get(), ...change });
  }
}

/** Answers at once: from the book, else a stored leg, else with an estimate. */
export function lookupIn(
  known: BookState['known'],
  legs: readonly TravelLeg[],
): DriveLookup {
  const stored = drivesOf(legs);
  return (from, to) => {
    const key = pairKey({ from, to });
    const answer = known(key);
    if (answer && !answer.estimated) return answer;
    return stored.get(key) ?? answer ?? estimateDrive(from, to);
  };
}
