import type { TableName } from '@roundbrush/core/records/tables';
import type { Outcome } from '@roundbrush/core/sync/merge';
import type { Kysely } from 'kysely';

// Times are milliseconds since 1970. A `_key` is a keyed hash of the value.

export interface UserRow {
  id: string;
  email: string;
  password_hash: string;
  created_at: number;
  /** The last stamp given to one of the user's records. */
  stamp: number;
  /** The latest moment known to have been undone by a restore. */
  lost_at: number | null;
}

export interface RecordRow {
  user_id: string;
  id: string;
  table_name: TableName;
  stamp: number;
  /** The row or its tombstone as JSON, exactly as the API sends it. */
  body: string;
  /** The fields' edit times as JSON. Null marks a tombstone. */
  times: string | null;
  /** For a merged client's tombstone: who inherits records that arrive late. */
  merged_into: string | null;
  // Copied from the body, for the indexes.
  client_id: string | null;
  appointment_id: string | null;
  starts_at: number | null;
}

export interface WriteRow {
  user_id: string;
  id: string;
  record_id: string;
  outcome: Outcome;
  expires_at: number;
}

export interface Schema {
  secrets: { name: string; value: string };
  users: UserRow;
  tokens: { id: string; user_id: string; expires_at: number };
  reset_codes: {
    email_key: string;
    code_key: string;
    tries: number;
    expires_at: number;
  };
  attempts: {
    email_key: string;
    address_key: string;
    rule: string;
    count: number;
    expires_at: number;
  };
  records: RecordRow;
  writes: WriteRow;
  runs: { user_id: string; id: string; last_stamp: number };
}

export type Database = Kysely<Schema>;
