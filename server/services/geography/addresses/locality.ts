import { doubt } from './doubt';
import type { Query, Token } from './query';
import type { Street } from './street';
import { tellingWords, wordingsOf } from './street-name';
import { countryNicknames, particles } from './vocabulary';
import { addressWords, formsOf, hasDigit, isTypoOf } from './words';

/** The tokens that a part of the street's address accounts for. */
interface Accounted {
  tokens: Token[];
  doubt: number;
}

export const isAtCursor = (token: Token, query: Query) =>
  query.unfinished && token === query.tokens.at(-1);

export const postcodeKey = (postcode: string) =>
  postcode.toLowerCase().replace(/[\s-]/g, '');

/** "9494" and "EC1N", but not a flat's "4b". */
export const looksLikePostcode = (word: string) =>
  /^(\d{4,}|\d+-\d{3,}|[a-z]{1,2}\d\w{0,4}|\d{4}[a-z]{2})$/.test(word) &&
  word.length > 2;

/** The last of `tokens`, alone or as two, that spell one of the postcodes. */
export function findPostcode(
  tokens: Token[],
  postcodes: string[],
  query: Query,
): { tokens: Token[]; key: string } | null {
  const keys = postcodes.map(postcodeKey);
  for (let i = tokens.length - 1; i >= 0; i--) {
    const token = tokens[i]!;
    if (!hasDigit(token.word)) continue;
    for (const run of [tokens.slice(i, i + 2), [token]]) {
      const typed = postcodeKey(run.map(({ word }) => word).join(''));
      // "EC1N" for "EC1N 8JE", and "21224-1234" for "21224".
      const partly = isAtCursor(run.at(-1)!, query) || looksLikePostcode(typed);
      const key = keys.find(
        (known) =>
          known === typed ||
          (partly && known.startsWith(typed)) ||
          (run.length === 1 && token.word.startsWith(`${known}-`)),
      );
      if (key) return { tokens: run, key };
    }
  }
  return null;
}

const SHORTEST_TOWN_WITH_TYPO = 5;

function findName(tokens: Token[], words: string[], query: Query) {
  const found = new Map<string, Token>();
  let typos = 0;
  for (const word of words) {
    const forms = formsOf(word);
    let token = tokens.find(
      (token) =>
        forms.includes(token.word) ||
        (isAtCursor(token, query) && word.startsWith(token.word)),
    );
    if (!token && word.length >= SHORTEST_TOWN_WITH_TYPO) {
      token = tokens.find((token) => isTypoOf(token.word, word));
      if (token) typos++;
    }
    if (token) found.set(word, token);
  }
  const telling = tellingWords(words);
  if (!telling.some((word) => found.has(word))) return null;

  let total = typos * doubt.townTypo;
  // "Vancouver" is only near "North Vancouver".
  const headless = !found.has(words.find((word) => !particles.has(word)) ?? '');
  if (headless) total += doubt.nearbyPlace;
  else if (telling.some((word) => !found.has(word))) {
    total += doubt.townCutShort;
  }
  return { tokens: [...found.values()], doubt: total, headless };
}

/** The tokens that name the street's town, or a place near it. */
export function findTown(
  tokens: Token[],
  street: Street,
  query: Query,
): Accounted | null {
  if (tokens.length === 0) return null;
  const named = (name: string, least: number) =>
    wordingsOf(name).flatMap((words) => {
      const found = findName(tokens, words, query);
      // A stray word of a district's name, such as "Park", is chance.
      if (!found || (least > 0 && found.headless)) return [];
      return { tokens: found.tokens, doubt: found.doubt + least };
    });
  const found = [
    ...named(street.town ?? '', 0),
    ...street.nearby.flatMap((name) => named(name, doubt.nearbyPlace)),
  ];
  if (found.length === 0) return null;
  return {
    tokens: found.flatMap((place) => place.tokens),
    doubt: Math.min(...found.map((place) => place.doubt)),
  };
}

const wordsByCountry = new Map<string, Set<string>>();

/** The words of a country's code and names: its own, and its neighbours' for it. */
export function countryWords(country: string): Set<string> {
  let words = wordsByCountry.get(country);
  if (!words) {
    const { language } = new Intl.Locale(`und-${country}`).maximize();
    const names = [language, 'en', 'fr', 'de', 'es', 'it'].map((locale) =>
      new Intl.DisplayNames(locale, { type: 'region' }).of(country),
    );
    const all = [country, countryNicknames[country], ...names];
    words = new Set(addressWords(all.join(' ')));
    wordsByCountry.set(country, words);
  }
  return words;
}
