import type { Named } from '../clients/name';
import type { RawContact } from './raw-contact';
import { tidyLine } from './tidy';

const title =
  /^(mrs?|ms|mx|miss|dr|prof|rev|sir|mme|mlle|madame|mademoiselle|monsieur|frau|herrn?|frl?|hr|fam|famille|familie)\.?$/i;
const suffix = /^(jn?r|sn?r|ii|iii|iv|ph\.?d|esq|obe|mbe)\.?$/i;
const particle =
  /^(van|von|vom|zu|zum|zur|der|den|ten|ter|de|du|des|la|le|da|das|do|dos|di|del|della|al|el|bin|mac|st\.?|saint)$/i;

export const isTitle = (word: string) => title.test(word);
export const isParticle = (word: string) => particle.test(word);

const wordsOf = (text: string) => text.split(' ').filter(Boolean);
const named = (first: string[], last: string[]): Named => ({
  firstName: first.join(' '),
  lastName: last.join(' '),
});

function withoutTitles(words: string[]) {
  const from = words.findIndex((word, at) => {
    const joinsTitles =
      /^(&|and|et|und)$/.test(word) && isTitle(words[at + 1] ?? '');
    // "M." is Monsieur before a whole name, and otherwise an initial.
    const monsieur = word === 'M.' && words.length - at > 2;
    return !isTitle(word) && !joinsTitles && !monsieur;
  });
  return from < 0 ? words : words.slice(from);
}

const inCapitals = (word: string) =>
  word === word.toUpperCase() && /\p{Lu}{2}/u.test(word);

/** French lists mark the last name with capitals, wherever it stands. */
function splitByCapitals(words: string[]) {
  const capitals = words.filter(inCapitals);
  if (capitals.join('').length < 3) return null;
  const isLast = (word: string) => inCapitals(word) || isParticle(word);
  const first = words.filter((word) => !isLast(word));
  return first.length > 0 ? named(first, words.filter(isLast)) : null;
}

function splitWords(words: string[], lastNameFirst: boolean) {
  const final = words.length - 1;
  if (lastNameFirst) {
    const end = words.findIndex(
      (word, at) => at === final - 1 || !isParticle(word),
    );
    return named(words.slice(end + 1), words.slice(0, end + 1));
  }
  const start = words.findIndex(
    (word, at) => at === final || (at > 0 && isParticle(word)),
  );
  return named(words.slice(0, start), words.slice(start));
}

function splitPlainName(name: string, lastNameFirst: boolean): Named {
  const [before = [], ...after] = name
    .split(',')
    .map(wordsOf)
    .filter((words) => words.length > 0);
  const words = withoutTitles(before);
  if (after.length > 0) return named(withoutTitles(after.flat()), words);

  const titled = words.length < before.length;
  if (titled && words.slice(0, -1).every(isParticle)) return named([], words);
  if (words.length < 2) {
    return lastNameFirst ? named([], words) : named(words, []);
  }
  return splitByCapitals(words) ?? splitWords(words, lastNameFirst);
}

/**
 * Splits a whole name. Titles go; "Jr", an emoji or a remark in brackets tell
 * two people apart, so they stay at the end.
 */
export function splitName(whole: string, lastNameFirst = false): Named {
  const pieces = tidyLine(whole).match(/\([^()]*\)|,|[^ ,]+/g) ?? [];
  const isRemark = (piece: string, at: number) =>
    piece.startsWith('(') ||
    (at > 1 && suffix.test(piece)) ||
    !/[\p{L}\d,&+]/u.test(piece);
  const plain = pieces.filter((piece, at) => !isRemark(piece, at));
  const name = splitPlainName(plain.join(' '), lastNameFirst);
  if (!name.firstName && !name.lastName) return name;

  const end = name.lastName ? 'lastName' : 'firstName';
  return { ...name, [end]: [name[end], ...pieces.filter(isRemark)].join(' ') };
}

// Nan, Na and Null are real names, so only their spreadsheet spellings go.
const tidyName = (name: string) =>
  tidyLine(name).replace(/^(#?[nN]\/[aA]|NULL|null|NaN)$/, '');

/** The source's own two fields where it filled both, else the best split. */
export function nameOf(raw: RawContact): Named {
  const firstName = tidyName(raw.firstName);
  const middle = wordsOf(tidyName(raw.middleName));
  const lastName = tidyName(raw.lastName);
  if (firstName && lastName) {
    // Phones file the "van der" of a typed name under the middle name.
    const particles = middle.every(isParticle) ? middle : [];
    return named([firstName], [...particles, lastName]);
  }

  const whole = splitName(tidyName(raw.fullName), raw.lastNameFirst);
  if (lastName) {
    return whole.lastName === lastName ? whole : { firstName, lastName };
  }
  if (!firstName || (whole.firstName === firstName && whole.lastName)) {
    return whole;
  }
  return splitName([firstName, ...middle].join(' '));
}
