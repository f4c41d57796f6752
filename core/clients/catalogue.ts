import type { Country } from '../contacts/phone';
import type { Client } from '../records/types';
import { directoryOf, type Entry } from './directory';
import { type DuplicateIndex, duplicateIndex } from './duplicates';
import { type Gap, lacks } from './gaps';
import { tagsByUse } from './tag-list';

export type ListName = 'all' | Gap;

/** All that the screens look up across the whole client file. */
export interface Catalogue {
  lists: Record<ListName, readonly Entry<Client>[]>;
  matches: DuplicateIndex<Client>['matches'];
  tags: readonly string[];
}

/** Keeps a catalogue, reading only the rows that changed since the last call. */
export function cataloguer(country: Country) {
  const duplicates = duplicateIndex<Client>([], country);
  let entries: Entry<Client>[] = [];
  let latest: { clients: readonly Client[]; catalogue: Catalogue } | undefined;

  function file(clients: readonly Client[], atMost?: number) {
    const gone = new Set(entries);
    entries = directoryOf(clients, country, { earlier: entries, atMost });
    for (const entry of entries) {
      if (!gone.delete(entry)) duplicates.add(entry.client);
    }
    for (const { client } of gone) duplicates.remove(client);
    latest = undefined;
  }

  function read(clients: readonly Client[]): Catalogue {
    if (latest?.clients === clients) return latest.catalogue;
    file(clients);
    const lacking = (gap: Gap) =>
      entries.filter(({ client }) => lacks[gap](client));
    const catalogue = {
      lists: {
        all: entries,
        number: lacking('number'),
        address: lacking('address'),
      },
      matches: duplicates.matches,
      tags: tagsByUse(clients),
    };
    latest = { clients, catalogue };
    return catalogue;
  }

  /** Does a slice of the work ahead of time. False while more is left. */
  function prepare(clients: readonly Client[], atMost: number) {
    if (latest?.clients === clients) return true;
    file(clients, atMost);
    if (entries.length < clients.length) return false;
    read(clients);
    return true;
  }

  return { country, read, prepare };
}
