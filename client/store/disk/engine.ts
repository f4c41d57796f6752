import type { Entry, Storage } from '@/services/storage-types';
import { dequal } from 'dequal/lite';
import type { PersistState } from 'redux-persist';
import {
  daysOf,
  entryKeysOf,
  type Head,
  headKeyOf,
  type PageRef,
  prefixOf,
  splitText,
} from './format';
import { Page, type Pages } from './page';
import { listNames, type Lists, nothingStored, type Stored } from './stored';

export type Persisted = Stored & { _persist: PersistState };

/** Another tab committed first. */
export class Overtaken extends Error {}

const emptyDisk = {
  headText: null as string | null,
  revision: 0,
  stored: nothingStored,
  refs: new Map<Page<unknown>, PageRef>(),
};

/** A storage engine for redux-persist that writes only the pages that are new. */
export function createEngine(storage: Storage, userId: string) {
  const headKey = headKeyOf(userId);
  const keysOf = (ref: PageRef) => entryKeysOf(userId, ref);
  const readHead = async () => (await storage.read([headKey]))[0] ?? null;

  let onDisk = emptyDisk;

  /** The pages by name, or null if one is not whole. */
  async function readPages(refs: PageRef[]) {
    const pages = new Map(
      [...onDisk.refs].map(([page, ref]) => [ref.name, page]),
    );
    const missing = refs.filter((ref) => !pages.has(ref.name));
    const texts = (await storage.read(missing.flatMap(keysOf))).values();
    for (const { name, parts, days } of missing) {
      const found = parts.map(() => texts.next().value);
      if (found.some((text, part) => text?.length !== parts[part])) return null;
      pages.set(name, new Page(found.join(''), days));
    }
    return pages;
  }

  async function getItem(): Promise<Persisted | undefined> {
    const headText = await readHead();
    if (headText === null) {
      onDisk = emptyDisk;
      return undefined;
    }
    const { version, revision, progress, lists } = JSON.parse(headText) as Head;
    // Another tab has started afresh, so old page names mean new pages.
    if (revision < onDisk.revision) onDisk = emptyDisk;
    const refs = Object.values(lists).flat();
    const pages = await readPages(refs);
    if (!pages) {
      // Another tab may have replaced the page between the two reads.
      if ((await readHead()) !== headText) return getItem();
      throw new Error('A stored page is missing or cut short');
    }
    const pageOf = (ref: PageRef) => pages.get(ref.name)!;
    const stored = {
      progress,
      lists: Object.fromEntries<Pages<unknown>>(
        Object.entries(lists).map(([name, list]) => [name, list.map(pageOf)]),
      ) as Lists,
    };
    onDisk = {
      headText,
      revision,
      stored,
      refs: new Map(refs.map((ref) => [pageOf(ref), ref])),
    };
    return { ...stored, _persist: { version, rehydrated: true } };
  }

  async function setItem({ progress, lists, _persist }: Persisted) {
    const unchanged =
      dequal(progress, onDisk.stored.progress) &&
      listNames.every((name) => lists[name] === onDisk.stored.lists[name]);
    if (unchanged) return;

    const revision = onDisk.revision + 1;
    const put: Entry[] = [];
    const refs = new Map<Page<unknown>, PageRef>();
    const head: Head = {
      version: _persist.version,
      revision,
      progress,
      lists: {},
    };

    function add(list: keyof Lists, page: Page<unknown>) {
      const texts = splitText(JSON.stringify(page.items));
      const ref = {
        name: `${revision}.${put.length}`,
        parts: texts.map((text) => text.length),
        days: daysOf(list, page),
      };
      keysOf(ref).forEach((key, part) => put.push([key, texts[part]!]));
      return ref;
    }

    for (const list of listNames) {
      head.lists[list] = lists[list].map((page) => {
        const ref = onDisk.refs.get(page) ?? add(list, page);
        refs.set(page, ref);
        return ref;
      });
    }
    const headText = JSON.stringify(head);
    const committed = await storage.commit({
      put,
      head: [headKey, headText],
      expected: onDisk.headText,
      remove: [...onDisk.refs].flatMap(([page, ref]) =>
        refs.has(page) ? [] : keysOf(ref),
      ),
    });
    if (!committed) throw new Overtaken();
    onDisk = { headText, revision, stored: { progress, lists }, refs };
  }

  /** Removes the entries that an interrupted commit left behind. */
  async function sweep() {
    const keys = await keysOfUser(storage, userId);
    if ((await readHead()) !== onDisk.headText) return;
    const used = new Set([
      headKey,
      ...[...onDisk.refs.values()].flatMap(keysOf),
    ]);
    await storage.remove(keys.filter((key) => !used.has(key)));
  }

  return { getItem, setItem, sweep };
}

const keysOfUser = async (storage: Storage, userId: string) =>
  (await storage.keys()).filter((key) => key.startsWith(prefixOf(userId)));

/** Removes all that is stored for a user: the head first, so none is left naming missing pages. */
export async function wipe(storage: Storage, userId: string) {
  await storage.remove([headKeyOf(userId)]);
  await storage.remove(await keysOfUser(storage, userId));
}
