import { fold } from '@roundbrush/core/text/fold';
import type { Span, Token } from './query';
import {
  flatWords,
  floorWords,
  numberSuffixes,
  numberWords,
} from './vocabulary';

/** One spelling for "12 A" and "12a", and for "82-02" and "82/2". */
export const numberKey = (number: string) =>
  fold(number)
    .replace(/\b0+(?=\d)/g, '')
    .replace(/(?<=\d\p{L}?) (?=\d)/gu, '-')
    .replaceAll(' ', '');

/** A building with several doors is mapped as "7;9" or "76, 76a". */
export const listedNumbers = (tag: string) =>
  tag
    .split(/[;,]/)
    .map((number) => number.trim())
    .filter(Boolean);

const isNumber = (word = '') => /^\p{L}?\d/u.test(word);
const isOrdinal = (word: string) => /^\d+(st|nd|rd|th|er|ere|eme)$/.test(word);
const isSuffix = (word: string) =>
  /^\p{L}\d*$/u.test(word) || numberSuffixes.has(word);

/** The tokens that say which flat or floor it is: "Flat 3", "2. Stock". */
export function flatTokens(tokens: Token[]): Set<Token> {
  const found = new Set<Token>();
  for (const [i, token] of tokens.entries()) {
    const beside = (step: number) =>
      tokens[i + step]?.part === token.part ? tokens[i + step] : undefined;
    const [before, after] = [beside(-1), beside(1)];
    if (flatWords.has(token.word)) {
      found.add(token);
      if (after && (isNumber(after.word) || isSuffix(after.word))) {
        found.add(after);
      }
    } else if (floorWords.has(token.word)) {
      found.add(token);
      // The number before it is the floor's, unless it is the house's.
      const spare = !beside(-2) ? i > 1 : isNumber(beside(-2)?.word);
      if (
        before &&
        isNumber(before.word) &&
        (spare || isOrdinal(before.word))
      ) {
        found.add(before);
      }
    }
  }
  return found;
}

/** The numbers and letters at the head of `tokens`, up to a comma or a word. */
function leadingRun(tokens: Token[], flat: Set<Token>) {
  const rest = numberWords.has(tokens[0]?.word ?? '')
    ? tokens.slice(1)
    : tokens;
  const end = rest.findIndex(
    (token) =>
      token.part !== rest[0]!.part ||
      flat.has(token) ||
      isOrdinal(token.word) ||
      !(isNumber(token.word) || isSuffix(token.word)),
  );
  return end < 0 ? rest : rest.slice(0, end);
}

const fromFirstNumber = (run: Token[]) => {
  const first = run.findIndex(({ word }) => isNumber(word));
  return first < 0 ? [] : run.slice(first);
};

export interface TypedNumber {
  tokens: Token[];
  /** With any numbers beside it, as in "190 14" for "190-14", and then alone. */
  keys: string[];
  /** Its keys if a part of it is a flat's number, as in "17/3". */
  keysLessFlat: string[];
  /** For the label, if the map has no such house. */
  text: string;
}

// Where "3/17" is flat 3 of number 17. Elsewhere it is flat 17 of number 3.
const flatComesFirst = ['AU', 'CA', 'NZ'];

function typedNumber(run: Token[], house: Token[], country: string | null) {
  const join = (tokens: Token[]) => tokens.map(({ word }) => word).join(' ');
  const parts = numberKey(join(house)).split('-');
  const lessParts = (count: number) =>
    flatComesFirst.includes(country ?? '')
      ? parts.slice(count)
      : parts.slice(0, -count);
  return {
    tokens: house,
    keys: [...new Set([join(run), join(house)])].map(numberKey),
    keysLessFlat: parts.slice(1).map((_, i) => lessParts(i + 1).join('-')),
    text: join(house).replace(/ (?=\p{L}$)/u, ''),
  };
}

/** What could be the house number, on each side of the street's name. */
export function numbersBeside(
  tokens: Token[],
  name: Span,
  country: string | null,
): { before?: TypedNumber; after?: TypedNumber } {
  const [head, tail] = [tokens.slice(0, name.start), tokens.slice(name.end)];
  const startsNumber = ({ word }: Token) => /^\d/.test(word);

  // In "Garden Flat 17 Weir Lane" the number is still the house's.
  const flat = flatTokens(head);
  if (head.at(-1)?.part === tokens[name.start]!.part) flat.delete(head.at(-1)!);
  const before = fromFirstNumber(leadingRun(head.reverse(), flat).reverse());
  const last = Math.max(0, before.findLastIndex(startsNumber));

  const after = fromFirstNumber(leadingRun(tail, flatTokens(tail)));
  const second = after.findIndex((token, i) => i > 0 && startsNumber(token));

  return {
    before: before[0] && typedNumber(before, before.slice(last), country),
    after:
      after[0] &&
      typedNumber(after, second < 0 ? after : after.slice(0, second), country),
  };
}
