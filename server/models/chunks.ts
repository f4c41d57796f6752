// SQLite takes 32,766 parameters a statement, and a record has ten columns.
export const CHUNK_ROWS = 2000;

/** Runs a statement on a long list piece by piece, and joins what it returns. */
export async function inChunks<Item, Result>(
  items: Item[],
  run: (chunk: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (let from = 0; from < items.length; from += CHUNK_ROWS) {
    results.push(await run(items.slice(from, from + CHUNK_ROWS)));
  }
  return results.flat();
}
