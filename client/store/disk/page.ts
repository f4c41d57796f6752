/** Few enough to write in a millisecond or two on a phone. */
const PAGE_ITEMS = 200;

/** The first and last day that a page's visits or legs touch. */
export type DayRange = [first: string, last: string];

/**
 * A stored run of a list. It never changes: an edit makes a new page, so the
 * pages to write are those not seen before. Its text is parsed on first use.
 */
export class Page<Item> {
  private content: string | readonly Item[];
  readonly days?: DayRange;

  constructor(content: string | readonly Item[], days?: DayRange) {
    this.content = content;
    this.days = days;
  }

  get items(): readonly Item[] {
    if (typeof this.content === 'string') {
      this.content = JSON.parse(this.content) as Item[];
    }
    return this.content;
  }
}

export type Pages<Item> = readonly Page<Item>[];

export function* itemsOf<Item>(pages: Pages<Item>) {
  for (const page of pages) yield* page.items;
}

export function appended<Item>(
  pages: Pages<Item>,
  items: readonly Item[],
): Pages<Item> {
  if (items.length === 0) return pages;
  const last = pages[pages.length - 1];
  const hasRoom = last !== undefined && last.items.length < PAGE_ITEMS;
  const result = pages.slice(0, hasRoom ? -1 : undefined);
  const rest = hasRoom ? last.items.concat(items) : items;
  for (let from = 0; from < rest.length; from += PAGE_ITEMS) {
    result.push(new Page(rest.slice(from, from + PAGE_ITEMS)));
  }
  return result;
}

/**
 * Replaces each item by what `revise` returns, dropping it for null. Only the
 * pages in `among` are looked at. Whatever stays the same keeps its identity.
 */
export function revised<Item>(
  pages: Pages<Item>,
  revise: (item: Item) => Item | null,
  among?: Set<Page<Item>>,
): Pages<Item> {
  let changed = false;
  const result = pages.flatMap((page) => {
    if (among && !among.has(page)) return page;
    const items = page.items.map(revise);
    if (items.every((item, index) => item === page.items[index])) return page;
    changed = true;
    const kept = items.filter((item) => item !== null);
    return kept.length > 0 ? new Page<Item>(kept) : [];
  });
  return changed ? result : pages;
}
