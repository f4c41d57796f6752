import { fold } from '../text/fold';
import { allergyTag, isAllergyTag } from './tags';

/** Each tag once, in its first spelling. */
export function distinctTags(tags: readonly string[]) {
  const byKey = new Map<string, string>();
  for (const tag of tags) {
    const key = fold(tag) || tag;
    if (!byKey.has(key)) byKey.set(key, tag);
  }
  return [...byKey.values()];
}

/** The tags in a typed list such as "fine, wavy". */
export const typedTags = (typed: string) =>
  typed
    .split(/[,;](?!\d)/)
    .map((tag) => tag.trim())
    .filter(Boolean);

export const typedAllergies = (typed: string) =>
  typedTags(typed).map((tag) => (isAllergyTag(tag) ? tag : allergyTag(tag)));

const commonTags = [
  ...['PPD', 'ammonia', 'bleach', 'latex', 'fragrance', 'nickel'].map(
    allergyTag,
  ),
  ...['Fine', 'Thick', 'Straight', 'Wavy', 'Curly', 'Coily', 'Grey'],
  ...['Coloured', 'Bleached', 'Dry', 'Oily', 'Sensitive scalp'],
];

/** The hairdresser's own tags, the most used first, then the trade's usual ones. */
export function tagsByUse(clients: readonly { tags: readonly string[] }[]) {
  const uses = new Map<string, number>();
  for (const { tags } of clients) {
    for (const tag of tags) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  }
  const own = [...uses].sort((a, b) => b[1] - a[1]).map(([tag]) => tag);
  return distinctTags([...own, ...commonTags]);
}

/** The known tags that hold what is typed and are not chosen yet. */
export function suggestTags(
  known: readonly string[],
  chosen: readonly string[],
  typed: string,
) {
  const taken = new Set(chosen.map(fold));
  const sought = fold(typed);
  return known.filter((tag) => {
    const key = fold(tag);
    return !taken.has(key) && key.includes(sought);
  });
}
