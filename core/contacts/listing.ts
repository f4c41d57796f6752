import { directoryOf, type Entry as Filed } from '../clients/directory';
import type { Searchable } from '../clients/search';
import type { ContactDraft } from './draft';
import type { Entry } from './entry';
import type { Country } from './phone';
import type { Work } from './work';

const FILED_AT_A_TIME = 200;

/** Files people as the client list does, a few at a time. */
export function* fileInOrder<Person extends Searchable>(
  people: readonly Person[],
  country: Country,
): Work<Filed<Person>[]> {
  let earlier: Filed<Person>[] = [];
  while (earlier.length < people.length) {
    earlier = directoryOf(people, country, {
      earlier,
      atMost: FILED_AT_A_TIME,
    });
    yield earlier.length / people.length;
  }
  return earlier;
}

export type ListedEntry = Filed<ContactDraft & { entry: Entry }>;

/** Entries to choose from, A to Z and ready to be searched. */
export const listOf = (entries: readonly Entry[], country: Country) =>
  fileInOrder(
    entries.map((entry) => ({ ...entry.draft, entry })),
    country,
  );
