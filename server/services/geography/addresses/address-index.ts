import type { Point } from '@roundbrush/core/places/point';
import type { Addresses } from '../geography';
import { readingsByPostcode } from './by-postcode';
import { doubt, EQUAL_WITHIN } from './doubt';
import { type Lookup, openIndexFile } from './index-file';
import { postcodeKey } from './locality';
import { type Query, readQuery, spansOf } from './query';
import { choose, leastDoubt, shortlist } from './ranking';
import { readingsOf } from './reading';
import { nameReader } from './street-name';
import { corrections, isCommon, runTogether, tight } from './words';

const MOST_WORDS_RUN_TOGETHER = 5;
const LONGEST_CORRECTED = 40;

/** Looks addresses up in the index that was built from a map. */
export function openAddressIndex(
  path: string,
  center: Point,
): Addresses & { close(): void } {
  const file = openIndexFile(path);

  const withCorrections = (word: string) =>
    word.length > LONGEST_CORRECTED || !/\p{L}{2}/u.test(word)
      ? [word]
      : [word, ...corrections(word, file.alphabet)];

  function lookups(query: Query, typos: boolean): Lookup[] {
    return spansOf(query, MOST_WORDS_RUN_TOGETHER).map(({ words, end }) => {
      const terms = [...new Set(runTogether(words))];
      // A longer name with a typo is still found by its other words.
      const correct = typos && words.length <= 2;
      const start = terms[0]!;
      const atCursor = end === query.tokens.length;
      const completes =
        query.unfinished &&
        /\p{L}/u.test(start) &&
        (atCursor
          ? start.length > 1
          : start.length > 2 && !words.every(isCommon));
      return {
        terms: correct
          ? [...new Set([...terms, ...terms.map(tight)])].flatMap(
              withCorrections,
            )
          : terms,
        prefix: completes ? start : undefined,
      };
    });
  }

  function read(query: Query, near: Point, typos: boolean) {
    const words = query.tokens.map(({ word }) => postcodeKey(word));
    const locality = file
      .localityWords(typos ? words.flatMap(withCorrections) : words)
      .map((word) => ` ${word} `);
    if (query.unfinished) locality.push(` ${words.at(-1)}`);

    const readName = nameReader(query);
    return file.names(lookups(query, typos), near).flatMap(({ id, name }) => {
      const stretches = readName(name);
      if (stretches.length === 0) return [];
      return file
        .streets(id, locality, near)
        .flatMap((street) =>
          stretches.flatMap((stretch) => readingsOf(query, stretch, street)),
        );
    });
  }

  /** Undoing typos is most of the work, and is skipped when none could win. */
  function readings(query: Query, near: Point) {
    const asTyped = read(query, near, false);
    if (leastDoubt(asTyped) + EQUAL_WITHIN < doubt.typo) return asTyped;
    return [
      ...read(query, near, true),
      ...readingsByPostcode(query, file.streetsWithPostcode),
    ];
  }

  return {
    async geocode(address, near) {
      near ??= center;
      return choose(readings(readQuery(address, false), near), near);
    },
    async suggest(typed, near) {
      near ??= center;
      return shortlist(readings(readQuery(typed, true), near), near);
    },
    close: file.close,
  };
}
