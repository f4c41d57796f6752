import { z } from 'zod';
import { limits } from '../limits';
import { id, instant } from '../records/fields';
import {
  type Row,
  type TableName,
  tableNames,
  type Tombstone,
} from '../records/tables';
import type { ApiProblem } from './errors';

const values = z.record(z.string(), z.unknown());

const stamped = z.object({
  /** Makes a replay harmless. */
  writeId: z.string().regex(/^[\w.:-]{1,100}$/, 'Use a UUID as the write id'),
  /** When the edit was made, by the sender's clock. */
  updatedAt: instant,
});

export const putBody = stamped.extend({
  /** A whole new row, or the changed fields of a stored one. */
  fields: values,
  /** What those fields held before the edit. */
  previous: values.optional(),
});

export const deleteBody = stamped.extend({
  /** For a client: who inherits the records, instead of their deletion. */
  mergeInto: id.optional(),
});

const target = {
  table: z.enum(tableNames),
  id,
  /**
   * Marks what is offered again after a restore from backup. Its `updatedAt`
   * is the server's own, and the newer whole row wins with no conflict.
   */
  reoffer: z.boolean().optional(),
};

export const write = z.discriminatedUnion('kind', [
  putBody.extend({ kind: z.literal('put'), ...target }),
  deleteBody.extend({ kind: z.literal('delete'), ...target }),
]);

/** `POST /api/sync`: stores the writes in order, then lists what changed. */
export const syncBody = z.object({
  cursor: z.string().max(200).nullable(),
  /** The sender's clock now. Its error is taken out of each `updatedAt`. */
  sentAt: instant,
  writes: z.array(write).max(limits.writesPerSync),
});

export type Write = z.output<typeof write>;
export type PutWrite = Extract<Write, { kind: 'put' }>;
export type DeleteWrite = Extract<Write, { kind: 'delete' }>;
export type SyncRequest = z.output<typeof syncBody>;

export type WriteResult = { writeId: string } & (
  | {
      /**
       * `overrode`: stored, over an older change made elsewhere.
       * `conflict`: some of it lost to a newer change, or to a deletion.
       */
      outcome: 'stored' | 'overrode' | 'conflict';
      /** The row as it stands now. */
      row: Row | Tombstone;
    }
  | {
      outcome: 'refused';
      error: ApiProblem;
      /** Null if the server has never had the row. */
      row: Row | Tombstone | null;
    }
);

export type Changes = { [T in TableName]?: (Row<T> | Tombstone)[] };

export type SyncReply =
  /** The cursor dates from before a restore. No write was looked at. */
  | { restored: true }
  | {
      restored: false;
      results: WriteResult[];
      changes: Changes;
      cursor: string;
      more: boolean;
    };

/**
 * `GET /api/sync/essentials`: what a new phone needs first. That is the
 * profile, hours, blocked periods and services, and the visits from a week ago
 * to five weeks ahead with their clients and legs.
 */
export interface EssentialsReply {
  changes: Changes;
}
