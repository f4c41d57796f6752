export type Entry = [key: string, text: string];

/** New entries, which take effect at the moment that the head names them. */
export interface Commit {
  put: Entry[];
  head: Entry;
  /** What the head held when it was last read. */
  expected: string | null;
  /** Entries that the new head no longer names. */
  remove: string[];
}

export interface Storage {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  /** False, with nothing written, if the head is not as expected. */
  commit(commit: Commit): Promise<boolean>;
  remove(keys: string[]): Promise<void>;
  /** Tells when another tab has committed. */
  watch?(listener: () => void): () => void;
}
