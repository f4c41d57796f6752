import { fold, foldedWords } from '@roundbrush/core/text/fold';
import {
  abbreviations,
  endings,
  particles,
  qualifiers,
  streetKinds,
} from './vocabulary';

// "17/3", "12-a" and "4000-123" are one word each.
const compoundNumber = /^\W?\d+\p{L}?([/-](\d+\p{L}{0,2}|\p{L}\d*))+\W?$/u;

/** The folded words of an address, or of a part of one. */
export const addressWords = (text: string): string[] =>
  text
    .replace(/\p{Pd}/gu, '-')
    .replace(/(\d) ?\/ ?/g, '$1/')
    .replace(/#/g, ' unit ')
    .replace(/(?<!\p{L})(l|d|dell)['’]/giu, '$1 ')
    .replace(/(?<!\p{L})(\p{L})\.(zz?a|le|so|go|lo)\b/giu, '$1$2')
    .replace(/(?<=\p{L}{3})(?=\d)|(?<=\d)(?=\p{L}{4})/gu, ' ')
    .split(/\s+/)
    .flatMap((chunk) =>
      compoundNumber.test(chunk)
        ? chunk
            .split('/')
            .map((part) => fold(part).replaceAll(' ', '-'))
            .join('/')
        : foldedWords(chunk),
    );

export const hasDigit = (word: string) => /\d/.test(word);

/** Whether a word is too common to say which street or town is meant. */
export const isCommon = (word: string) =>
  streetKinds.has(word) || particles.has(word) || qualifiers.has(word);

const otherForms = new Map<string, string[]>();
const usualShort = new Map<string, string>();
for (const entry of abbreviations) {
  for (const word of entry) {
    otherForms.set(word, [...(otherForms.get(word) ?? []), ...entry]);
    if (!usualShort.has(word)) usualShort.set(word, entry[1] ?? word);
  }
}

/** A word's usual abbreviation: "rd", "hauptstr", and "5" for "5th". */
export function shortForm(word: string): string {
  const short = usualShort.get(word);
  // Twice, so that "Saint" and "St" end up alike, as "Street" and "St" do.
  if (short) return usualShort.get(short)!;
  const ending = endings.find(([long]) => word.endsWith(long!));
  if (ending) return word.slice(0, -ending[0]!.length) + ending[1];
  return word.replace(/^(\d+)(st|nd|rd|th|er|ere|eme)$/, '$1');
}

/** With one letter for each "ß" or "ü", where a slip would otherwise count twice. */
export const tight = (word: string) => word.replace(/(?<=s)s|(?<=[aou])e/g, '');

/** Every way to write a word, long or short. */
export function formsOf(word: string): string[] {
  const short = shortForm(word);
  return (
    otherForms.get(word) ?? [word, short, ...(otherForms.get(short) ?? [])]
  );
}

/** Words run together, long and short, so that spaces and hyphens do not matter. */
export const runTogether = (words: string[]) => [
  words.join(''),
  shortForm(words.map(shortForm).join('')),
];

const SHORTEST_WITH_TYPO = 3;
const SHORTEST_TIGHTENED = 6;
const digitsOf = (word: string) => word.replace(/\D/g, '');

function oneSlipApart(typed: string, known: string) {
  if (known.length < SHORTEST_WITH_TYPO && typed.length < SHORTEST_WITH_TYPO) {
    return false;
  }
  if (Math.abs(typed.length - known.length) > 1) return false;
  let at = 0;
  while (at < known.length && typed[at] === known[at]) at++;
  const sameAfter = (inTyped: number, inKnown: number) =>
    typed.slice(at + inTyped) === known.slice(at + inKnown);
  const swapped = typed[at] === known[at + 1] && typed[at + 1] === known[at];
  return (
    (sameAfter(1, 0) ||
      sameAfter(0, 1) ||
      sameAfter(1, 1) ||
      (swapped && sameAfter(2, 2))) &&
    digitsOf(typed) === digitsOf(known)
  );
}

/** One letter added, dropped, changed or swapped. A wrong digit is no typo. */
export const isTypoOf = (typed: string, known: string) =>
  Math.abs(typed.length - known.length) <= 2 &&
  (oneSlipApart(typed, known) ||
    (known.length >= SHORTEST_TIGHTENED &&
      [typed, tight(typed)].some((word) => oneSlipApart(word, tight(known)))));

/** Everything that `word` could be a typo of, in the given alphabet. */
export function* corrections(word: string, alphabet: string) {
  for (let at = 0; at <= word.length; at++) {
    const head = word.slice(0, at);
    const tail = word.slice(at);
    yield head + tail.slice(1);
    yield head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2);
    for (const letter of alphabet) {
      yield head + letter + tail;
      yield head + letter + tail.slice(1);
    }
  }
}
