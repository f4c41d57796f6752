import type { DayRange, Page } from './page';
import type { Lists, Progress } from './stored';

/** At three bytes a character, far below Android's 2 MB an entry. */
const ENTRY_CHARS = 250_000;

/** Where a page's text is, and what can be known of it unread. */
export interface PageRef {
  name: string;
  /** The length of each entry that the text is split over. */
  parts: number[];
  days?: DayRange;
}

/** The one entry that is ever overwritten. It names every page in use. */
export interface Head {
  version: number;
  revision: number;
  progress: Progress;
  lists: Record<string, PageRef[]>;
}

export const prefixOf = (userId: string) => `diary/${userId}/`;
export const headKeyOf = (userId: string) => `${prefixOf(userId)}head`;

export const entryKeysOf = (userId: string, { name, parts }: PageRef) =>
  parts.map((_, part) => `${prefixOf(userId)}${name}.${part}`);

export function splitText(text: string) {
  const parts: string[] = [];
  for (let from = 0; from < text.length;) {
    let to = from + ENTRY_CHARS;
    // Half an emoji would not come through the phone's UTF-8.
    if ((text.codePointAt(to - 1) ?? 0) > 0xffff) to += 1;
    parts.push(text.slice(from, to));
    from = to;
  }
  return parts;
}

export function daysOf(list: keyof Lists, page: Page<unknown>) {
  if (list !== 'appointments' && list !== 'travel-legs') return undefined;
  const range: DayRange = ['9999', '0000'];
  for (const row of page.items as Partial<Record<string, string>>[]) {
    for (const time of [row.date, row.start, row.end]) {
      const day = time?.slice(0, 10);
      if (day && day < range[0]) range[0] = day;
      if (day && day > range[1]) range[1] = day;
    }
  }
  return range;
}
