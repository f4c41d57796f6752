import type { Country } from '../contacts/phone';
import { fold } from '../text/fold';
import { type Searchable, searchText } from './search';

export interface Entry<C> {
  client: C;
  /** A to Z, or # for a last name that starts with anything else. */
  letter: string;
  text: string;
}

let collator: Intl.Collator | undefined;

function letterOf({ lastName }: Searchable) {
  const letter = fold(lastName).charAt(0).toUpperCase();
  return /^[A-Z]$/.test(letter) ? letter : '#';
}

const rank = (letter: string) => (letter === '#' ? 100 : letter.charCodeAt(0));

function inOrder(a: Entry<Searchable>, b: Entry<Searchable>) {
  // English order files É under E and Ö under O, as the letter index does.
  collator ??= new Intl.Collator('en', {
    sensitivity: 'base',
    ignorePunctuation: true,
    numeric: true,
  });
  return (
    rank(a.letter) - rank(b.letter) ||
    collator.compare(a.client.lastName, b.client.lastName) ||
    collator.compare(a.client.firstName, b.client.firstName)
  );
}

function insert<C extends Searchable>(entries: Entry<C>[], entry: Entry<C>) {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (inOrder(entries[middle]!, entry) <= 0) low = middle + 1;
    else high = middle;
  }
  entries.splice(low, 0, entry);
}

interface Progress<C> {
  /** An earlier result for the same country. Its unchanged rows cost nothing. */
  earlier?: readonly Entry<C>[];
  /** Files no more new rows than this, so that the work can be spread out. */
  atMost?: number;
}

/** The clients by last name, then first, ready to be searched. */
export function directoryOf<C extends Searchable>(
  clients: readonly C[],
  country: Country,
  { earlier = [], atMost = Infinity }: Progress<C> = {},
): Entry<C>[] {
  const unfiled = new Set(clients);
  const entries = earlier.filter(({ client }) => unfiled.delete(client));
  for (const client of [...unfiled].slice(0, atMost)) {
    const text = searchText(client, country);
    insert(entries, { client, letter: letterOf(client), text });
  }
  return entries;
}

/** The position of the first entry under each letter in use. */
export function letterStarts(entries: readonly Entry<unknown>[]) {
  const starts: { letter: string; index: number }[] = [];
  entries.forEach(({ letter }, index) => {
    if (letter !== entries[index - 1]?.letter) starts.push({ letter, index });
  });
  return starts;
}
