import { dequal } from 'dequal/lite';
import { appended, type Page, type Pages, revised } from '../disk/page';
import type { StoredRow } from '../disk/stored';
import { type IndexName, RowSet, type TableReader } from './row-set';

const lastDayOf = ({ days }: Page<StoredRow>) =>
  Date.parse(days?.[1] ?? '') || 0;

/** One table as the server last told it. Pages are parsed as reads need them. */
export class ServerTable implements TableReader {
  readonly rows = new RowSet();
  private pages: Pages<StoredRow> = [];
  private unread: Page<StoredRow>[] = [];
  private readonly pageOf = new Map<string, Page<StoredRow>>();

  get(id: string) {
    while (!this.pageOf.has(id) && this.readNext());
    return this.rows.get(id);
  }

  all() {
    this.readPages(() => true);
    return this.rows.all();
  }

  /** For `startDay`, call `readDays` first. */
  where(index: IndexName, key: string) {
    if (index === 'date') this.readDays(key, key);
    else if (index !== 'startDay') this.readPages(() => true);
    return this.rows.where(index, key);
  }

  some(index: IndexName, key: string, counts: (id: string) => boolean) {
    this.readPages(() => true);
    return this.rows.some(index, key, counts);
  }

  readDays(first: string, last: string) {
    this.readPages(
      ({ days }) => !days || (days[0] <= last && days[1] >= first),
    );
  }

  /** Parses the newest unread page. False if there is none. */
  readNext() {
    const page = this.unread.pop();
    if (page) this.read(page);
    return page !== undefined;
  }

  /**
   * Takes on a new list of pages. `willChange` hears of each row that differs,
   * with what it was.
   */
  show(
    pages: Pages<StoredRow>,
    willChange: (id: string, before: StoredRow | undefined) => void,
  ) {
    if (pages === this.pages) return;
    const old = new Set(this.pages);
    const added = pages.filter((page) => !old.delete(page));
    this.readPages((page) => old.has(page));
    this.pages = pages;
    for (const page of added) this.read(page, willChange);
    for (const page of old) {
      for (const { id } of page.items) {
        if (this.pageOf.get(id) !== page) continue;
        willChange(id, this.rows.get(id));
        this.pageOf.delete(id);
        this.rows.set(id, undefined);
      }
    }
  }

  /** Starts from stored pages without parsing them. */
  open(pages: Pages<StoredRow>) {
    this.pages = pages;
    // A search by id starts from the end, where the coming days then are.
    this.unread = [...pages].sort((a, b) => lastDayOf(a) - lastDayOf(b));
  }

  /** The pages as they would be with these rows. Null drops a row. */
  pagesWith(rows: Map<string, StoredRow | null>) {
    const touched = new Set<Page<StoredRow>>();
    const fresh: StoredRow[] = [];
    rows.forEach((row, id) => {
      const known = this.get(id);
      if (!known && row) fresh.push(row);
      if (known && !dequal(known, row)) touched.add(this.pageOf.get(id)!);
    });
    const latest = (row: StoredRow) =>
      rows.has(row.id) ? (rows.get(row.id) ?? null) : row;
    return appended(revised(this.pages, latest, touched), fresh);
  }

  private readPages(wanted: (page: Page<StoredRow>) => boolean) {
    if (this.unread.length === 0) return;
    for (const page of this.unread.filter(wanted)) this.read(page);
    this.unread = this.unread.filter((page) => !wanted(page));
  }

  private read(
    page: Page<StoredRow>,
    willChange?: (id: string, before: StoredRow | undefined) => void,
  ) {
    for (const row of page.items) {
      this.pageOf.set(row.id, page);
      const before = this.rows.get(row.id);
      if (dequal(before, row)) continue;
      willChange?.(row.id, before);
      this.rows.set(row.id, row);
    }
  }
}
