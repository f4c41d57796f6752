import {
  type Row,
  type TableName,
  tableNames,
} from '@roundbrush/core/records/tables';
import { dequal } from 'dequal/lite';
import { itemsOf, type Pages } from '../disk/page';
import {
  isLive,
  type Lists,
  type QueuedWrite,
  type StoredRow,
} from '../disk/stored';
import { byTable, Layer } from './layer';
import { ServerTable } from './server-table';

/** `before` is undefined for a new row, and `after` for a deleted one. */
export type RowChange = {
  [T in TableName]: {
    table: T;
    before: Row<T> | undefined;
    after: Row<T> | undefined;
  };
}[TableName];

/** The writes that follow `before` in `after`, or null if it is no mere extension. */
function addedWrites(before: Pages<QueuedWrite>, after: Pages<QueuedWrite>) {
  let shared = 0;
  while (shared < before.length && before[shared] === after[shared]) shared++;
  const old = [...itemsOf(before.slice(shared))];
  const writes = [...itemsOf(after.slice(shared))];
  const extended = old.every((write, index) => write === writes[index]);
  return extended ? writes.slice(old.length) : null;
}

/** What the hairdresser sees: the server's rows with the queue applied on top. */
export class View {
  readonly server = byTable(() => new ServerTable());
  shown: Layer;
  private readonly userId: string;
  private lists: Lists | null = null;

  constructor(userId: string) {
    this.userId = userId;
    this.shown = this.overServer();
  }

  /** An empty layer on top of the server's rows. */
  overServer() {
    return new Layer(this.userId, this.server);
  }

  /** Follows what is stored, and tells which rows look different for it. */
  show(lists: Lists): RowChange[] {
    const previous = this.lists;
    this.lists = lists;
    if (!previous) {
      for (const table of tableNames) this.server[table].open(lists[table]);
      for (const write of itemsOf(lists.queue)) this.shown.apply(write);
      return [];
    }

    const earlier = byTable(() => new Map<string, StoredRow | undefined>());
    const note = (table: TableName, id: string, before?: StoredRow) => {
      if (!earlier[table].has(id)) earlier[table].set(id, before);
    };

    const sameRows = tableNames.every(
      (table) => lists[table] === previous[table],
    );
    const added = sameRows ? addedWrites(previous.queue, lists.queue) : null;
    const old = this.shown;
    if (!added) {
      for (const table of tableNames) {
        const { own } = old.tables[table];
        for (const id of own.ids()) note(table, id, own.get(id));
        this.server[table].show(lists[table], (id, row) =>
          note(table, id, row),
        );
      }
      this.shown = this.overServer();
    }
    this.shown.willChange = note;
    for (const write of added ?? itemsOf(lists.queue)) this.shown.apply(write);
    this.shown.willChange = undefined;

    const changes: RowChange[] = [];
    const live = (row?: StoredRow) => (isLive(row) ? row : undefined);
    for (const table of tableNames) {
      earlier[table].forEach((row, id) => {
        const before = live(row);
        const after = live(this.shown.tables[table].get(id));
        if (!dequal(before, after))
          changes.push({ table, before, after } as RowChange);
      });
    }
    return changes;
  }
}
