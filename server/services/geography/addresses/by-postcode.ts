import { doubt } from './doubt';
import { postcodeKey } from './locality';
import { type Query, spansOf } from './query';
import { type Reading, readingsOf } from './reading';
import type { Street } from './street';

/**
 * Reads a postcode as if it were the name of its street. Where postcodes are as
 * small as in Britain or the Netherlands, clients give just that and a number.
 */
export function readingsByPostcode(
  query: Query,
  streetsWith: (postcodeKey: string) => Street[],
): Reading[] {
  return spansOf(query, 2).flatMap((span) => {
    // "EC1M" is only half of "EC1M 6DR", and "6DR" is no house number.
    if (/^\d[a-z]{2}$/.test(query.tokens[span.end]?.word ?? '')) return [];
    const typed = postcodeKey(span.words.join(''));
    return streetsWith(typed).flatMap((street) => {
      const houses = (key: string) =>
        street
          .houses(key)
          .filter(({ postcode }) => postcodeKey(postcode ?? typed) === typed);
      const name = { ...span, doubt: doubt.postcodeOnly };
      return readingsOf(query, name, { ...street, houses });
    });
  });
}
