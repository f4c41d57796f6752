import { type Country, phoneKey } from '../contacts/phone';
import { fold, foldedWords, spellings } from '../text/fold';
import { type HasNumbers, numbersOf } from './numbers';

/** A client, an imported contact or a half-filled form. */
export interface Person extends HasNumbers {
  firstName: string;
  lastName: string;
  email?: string | null;
  address?: string | null;
}

const details = ['phone', 'email', 'address'] as const;
export type Detail = (typeof details)[number];

/**
 * - `same`: one name, and a detail in common or none that differs.
 * - `similar`: one name with other details, or nearly one name with a detail in
 *   common. Only the hairdresser can tell.
 * - `household`: another name on the same number or e-mail address.
 */
export type Likeness = (typeof likenesses)[number];
const likenesses = ['same', 'similar', 'household'] as const;

export interface Match<P> {
  person: P;
  likeness: Likeness;
  shared: Detail[];
}

export interface DuplicateIndex<P> {
  add(person: P): void;
  remove(person: P): void;
  /** Who this may be, or live with, the surest first. */
  matches(person: Person): Match<P>[];
}

interface Traits extends Record<Detail, string[]> {
  first: string;
  last: string;
  /** Each spelling of the whole name, whatever the order of its words. */
  names: string[];
}

const MIN_PHONE_CHARS = 5;
// A filler such as 000000 on thousands of rows must not slow each look-up.
const MAX_PER_KEY = 24;

const sortedWords = (folded: string) => folded.split(' ').sort().join(' ');

function traitsOf(person: Person, country: Country): Traits {
  return {
    first: fold(person.firstName),
    last: fold(person.lastName),
    names: spellings(`${person.firstName} ${person.lastName}`).map(sortedWords),
    phone: numbersOf(person)
      .map((number) => phoneKey(number, country))
      .filter((key) => key.length >= MIN_PHONE_CHARS),
    email: [person.email?.trim().toLowerCase() ?? ''].filter(Boolean),
    address: [
      foldedWords(person.address ?? '')
        .sort()
        .join(' '),
    ].filter(Boolean),
  };
}

function keysOf(traits: Traits) {
  const values = details.flatMap((detail) => traits[detail]);
  // Name and detail together find a person even when each alone is crowded.
  const pairs = traits.names.flatMap((name) =>
    values.map((value) => `${name}|${value}`),
  );
  return [...pairs, ...traits.names.filter(Boolean), ...values];
}

const overlap = (a: string[], b: string[]) => a.some((key) => b.includes(key));

/** Equal but for one letter added, dropped, changed or swapped with the next. */
function oneTypoApart(a: string, b: string) {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const restEqual = (skipA: number, skipB: number) =>
    a.slice(at + skipA) === b.slice(at + skipB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at] && restEqual(2, 2);
  return restEqual(1, 1) || restEqual(1, 0) || restEqual(0, 1) || swapped;
}

const nearly = (a: string, b: string) =>
  a !== '' &&
  b !== '' &&
  (a.startsWith(b) || b.startsWith(a) || oneTypoApart(a, b));

function likenessOf(a: Traits, b: Traits, shared: Detail[]): Likeness | null {
  if (overlap(a.names.filter(Boolean), b.names)) {
    const comparable = details.some((detail) => a[detail][0] && b[detail][0]);
    return shared.length > 0 || !comparable ? 'same' : 'similar';
  }
  if (shared.length === 0) return null;
  if (nearly(a.first, b.first) && nearly(a.last, b.last)) return 'similar';
  // An address alone may be a block of flats or a care home.
  return shared.some((detail) => detail !== 'address') ? 'household' : null;
}

/** Finds the same person or household in a time that the file's size does not change. */
export function duplicateIndex<P extends Person>(
  people: Iterable<P>,
  country: Country,
): DuplicateIndex<P> {
  const byKey = new Map<string, { person: P; traits: Traits }[]>();

  function add(person: P) {
    const entry = { person, traits: traitsOf(person, country) };
    for (const key of keysOf(entry.traits)) {
      const entries = byKey.get(key);
      if (entries) entries.push(entry);
      else byKey.set(key, [entry]);
    }
  }

  function remove(person: P) {
    for (const key of keysOf(traitsOf(person, country))) {
      const entries = byKey.get(key) ?? [];
      const at = entries.findIndex((entry) => entry.person === person);
      if (at >= 0) entries.splice(at, 1);
      if (entries.length === 0) byKey.delete(key);
    }
  }

  function matches(wanted: Person) {
    const own = traitsOf(wanted, country);
    const near = new Set(
      keysOf(own).flatMap((key) => byKey.get(key)?.slice(0, MAX_PER_KEY) ?? []),
    );
    const found: Match<P>[] = [];
    for (const { person, traits } of near) {
      const shared = details.filter((key) => overlap(own[key], traits[key]));
      const likeness = likenessOf(own, traits, shared);
      if (likeness) found.push({ person, likeness, shared });
    }
    return found.sort(
      (a, b) =>
        likenesses.indexOf(a.likeness) - likenesses.indexOf(b.likeness) ||
        b.shared.length - a.shared.length,
    );
  }

  for (const person of people) add(person);
  return { add, remove, matches };
}
