import type { ApiProblem } from '@roundbrush/core/api/errors';
import type { Write } from '@roundbrush/core/api/sync';
import {
  type Row,
  type TableName,
  tableNames,
  type Tombstone,
} from '@roundbrush/core/records/tables';
import type { ClockReading } from '@roundbrush/core/sync/edit-time';
import type { Pages } from './page';

export const STORAGE_VERSION = 1;

export type StoredRow = Row | Tombstone;

export const isLive = (row: StoredRow | null | undefined): row is Row =>
  row != null && !('deleted' in row);

export type QueuedWrite = Write & {
  /** The last reading of the clocks before the edit. */
  clock?: ClockReading;
  /** The record in words, since it may be gone by the time the answer comes. */
  record?: string;
  /** No stored row has this id, so no page need be parsed in search of it. */
  isNew?: boolean;
};

/** A write that the server would not take. */
export interface Refusal {
  write: QueuedWrite;
  error: ApiProblem;
}

export interface Progress {
  cursor: string | null;
  /** The server has answered once, so a missing profile is really missing. */
  usable: boolean;
  /** The whole diary is here. */
  complete: boolean;
  clock: ClockReading | null;
}

/** Each table holds the server's rows only. Unsent edits are in the queue. */
export type Lists = Record<TableName, Pages<StoredRow>> & {
  queue: Pages<QueuedWrite>;
  refused: Pages<Refusal>;
  cache: Pages<[key: string, value: unknown]>;
};

/** All that the phone keeps for one user. */
export interface Stored {
  progress: Progress;
  lists: Lists;
}

export const listNames = [...tableNames, 'queue', 'refused', 'cache'] as const;

export const nothingStored: Stored = {
  progress: { cursor: null, usable: false, complete: false, clock: null },
  lists: Object.fromEntries<Pages<unknown>>(
    listNames.map((name) => [name, []]),
  ) as Lists,
};

export const withLists = (stored: Stored, lists: Partial<Lists>): Stored => ({
  progress: stored.progress,
  lists: { ...stored.lists, ...lists },
});

export const withProgress = (
  stored: Stored,
  progress: Partial<Progress>,
): Stored => ({
  progress: { ...stored.progress, ...progress },
  lists: stored.lists,
});
