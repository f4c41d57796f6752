import { type Country } from '../contacts/phone';
import { spellings } from '../text/fold';
import { soughtNumbers, writtenNumbers } from './number-search';
import { type HasNumbers, numbersOf } from './numbers';

export interface Searchable extends HasNumbers {
  firstName: string;
  lastName: string;
}

// Without its spaces, "Anne-Marie" is found as "annemarie" too.
const runTogether = (name: string) =>
  spellings(name).map((spelling) => spelling.replaceAll(' ', ''));

/** All that a client can be found by. Work it out once, and keep it. */
export const searchText = (client: Searchable, country: Country) =>
  [
    ...runTogether(client.firstName),
    ...runTogether(client.lastName),
    ...numbersOf(client).flatMap((number) => writtenNumbers(number, country)),
  ].join(' ');

const numberInQuery = /\(?\+?\s*\p{Nd}[^\p{L}]*/gu;

/** Sets the digits in a search apart from its words. */
export const splitQuery = (query: string) => ({
  name: query.replace(numberInQuery, ' ').replace(/\s+/g, ' ').trim(),
  numbers: (query.match(numberInQuery) ?? []).map((number) => number.trim()),
});

function soughtWords(name: string) {
  const [plain = [], spelledOut = []] = spellings(name).map((spelling) =>
    spelling.split(' ').filter(Boolean),
  );
  return plain.map((word, at) => [...new Set([word, spelledOut[at] ?? word])]);
}

/** The entries that hold every word and number of the query, in their order. */
export function search<Entry extends { text: string }>(
  entries: readonly Entry[],
  query: string,
  country: Country,
): readonly Entry[] {
  const { name, numbers } = splitQuery(query);
  const terms = [
    ...soughtWords(name),
    ...numbers.map((number) => soughtNumbers(number, country)),
  ];
  if (terms.length === 0) return entries;
  return entries.filter(({ text }) =>
    terms.every((forms) => forms.some((form) => text.includes(form))),
  );
}
