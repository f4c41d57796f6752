import { spellings } from '@roundbrush/core/text/fold';
import { doubt } from './doubt';
import { type Query, type Span, spansOf } from './query';
import { particles, streetKinds } from './vocabulary';
import {
  addressWords,
  formsOf,
  hasDigit,
  isCommon,
  isTypoOf,
  runTogether,
  shortForm,
  tight,
} from './words';

const LONGEST_NAME = 9;

/** A name's words, with "ü" as "u" and as "ue", and in each of two languages. */
export function wordingsOf(name: string): string[][] {
  return [...new Set([name, ...name.split(/ [-/] /)])]
    .flatMap((text) => [text, ...spellings(text).slice(1)])
    .map(addressWords)
    .filter((words) => words.length > 0);
}

/** The words that say which name it is. In "West Street" that takes both. */
export function tellingWords(words: string[]) {
  const telling = words.filter((word) => !isCommon(word));
  return telling.length > 0 ? telling : words;
}

/** What a name is found by, and how much of the name each term stands for. */
export function termsOf(name: string) {
  const shares = new Map<string, number>();
  for (const words of wordingsOf(name)) {
    const telling = tellingWords(words);
    for (const term of telling.flatMap((w) => [w, shortForm(w), tight(w)])) {
      shares.set(term, 1 / telling.length);
    }
    for (const term of runTogether(words)) shares.set(term, 1);
  }
  return shares;
}

/** The doubt of a word that is cut short. In a finished text it is infinite. */
interface Unfinished {
  earlierWord: number;
  lastWord: number;
}

function wordDoubt(typed: string, forms: string[], cutShort: number) {
  if (forms.includes(typed)) return 0;
  // "12" is a house number, not the start of "120th".
  const starts = /\D/.test(typed) && forms.some((f) => f.startsWith(typed));
  if (starts && cutShort < Infinity) return cutShort;
  // "Court" is not a slip for "Cours", nor "Rue" for "Rte".
  const slip = forms.some(
    (form) => isTypoOf(typed, form) && !(isCommon(typed) && isCommon(form)),
  );
  return slip ? doubt.typo : Infinity;
}

function leftOutDoubt(word: string) {
  if (particles.has(word)) return 0;
  if (streetKinds.has(word)) return doubt.kindLeftOut;
  const initial = word.length === 1 && !isCommon(word) && !hasDigit(word);
  return initial ? 0 : doubt.wordLeftOut;
}

function describe(words: string[]) {
  const telling = tellingWords(words);
  // A first name may be given as its initial: "Via G. Garibaldi".
  const initial = (word: string) =>
    telling.slice(0, -1).includes(word) && !hasDigit(word) ? [word[0]!] : [];
  const forms = words.map((word) => [...formsOf(word), ...initial(word)]);
  return { words, forms, telling, together: runTogether(words) };
}
type Wording = ReturnType<typeof describe>;

/** Pairs the typed words off with the name's, in any order. */
function wordByWord(typed: string[], name: Wording, unfinished: Unfinished) {
  const paired: number[] = [];
  let total = 0;
  let reworded = false;
  for (const [i, word] of typed.entries()) {
    const cutShort =
      i === typed.length - 1 ? unfinished.lastWord : unfinished.earlierWord;
    const doubts = name.forms.map((forms, at) =>
      paired.includes(at) ? Infinity : wordDoubt(word, forms, cutShort),
    );
    const least = Math.min(...doubts);
    if (least >= doubt.typo && particles.has(word)) {
      reworded = true;
      continue;
    }
    total += least;
    if (total >= 2 * doubt.typo) return Infinity;
    const at = doubts.indexOf(least);
    reworded ||= at < (paired.at(-1) ?? 0);
    paired.push(at);
  }
  if (!paired.some((at) => name.telling.includes(name.words[at]!))) {
    return Infinity;
  }

  const toCome =
    unfinished.lastWord < Infinity ? Math.max(...paired) : Infinity;
  for (const [at, word] of name.words.entries()) {
    if (paired.includes(at)) continue;
    if (at > toCome) {
      total += unfinished.lastWord;
      break;
    }
    reworded ||= leftOutDoubt(word) === 0;
    total += Math.min(leftOutDoubt(word), unfinished.earlierWord);
  }
  return total + (reworded ? doubt.rewording : 0);
}

/** Compares with the spaces taken out: "Churerstr" is "Churer Strasse". */
function asOneWord(typed: Wording, name: Wording, cutShort: number) {
  const any = (fits: (typed: string, known: string) => boolean) =>
    typed.together.some((a) => name.together.some((b) => fits(a, b)));
  if (any((a, b) => a === b)) return 0;
  // With as many words on both sides, they are better judged one by one.
  if (typed.words.length === name.words.length) return Infinity;
  const start = typed.together[0]!;
  if (
    cutShort < Infinity &&
    start.length > name.words[0]!.length &&
    name.together[0]!.startsWith(start)
  ) {
    return cutShort;
  }
  return any(isTypoOf) ? doubt.typo : Infinity;
}

export interface NameReading extends Span {
  doubt: number;
}

/** Finds each stretch of the query that can be read as a given street name. */
export function nameReader(query: Query) {
  const earlierWord = query.unfinished ? doubt.cutShort : Infinity;
  const stretches = spansOf(query, LONGEST_NAME).map((span) => {
    const atCursor = query.unfinished && span.end === query.tokens.length;
    const unfinished = { earlierWord, lastWord: atCursor ? 0 : earlierWord };
    return { span, unfinished, typed: describe(span.words) };
  });

  return (name: string): NameReading[] => {
    const wordings = wordingsOf(name).map(describe);
    return stretches.flatMap(({ span, unfinished, typed }) => {
      const least = Math.min(
        ...wordings.flatMap((wording) => [
          wordByWord(span.words, wording, unfinished),
          asOneWord(typed, wording, unfinished.lastWord),
        ]),
      );
      return least < Infinity ? { ...span, doubt: least } : [];
    });
  };
}
