import type { Client } from '../records/types';

export interface PastImport {
  id: string;
  /** When its first client was saved. */
  at: string;
  /** How many of its clients are still in the file. */
  count: number;
}

/** The imports that can still be undone, newest first. */
export function pastImports(
  clients: readonly Pick<Client, 'importId' | 'createdAt'>[],
): PastImport[] {
  const imports = new Map<string, PastImport>();
  for (const { importId: id, createdAt } of clients) {
    if (!id) continue;
    const known = imports.get(id) ?? { id, at: createdAt, count: 0 };
    known.count += 1;
    if (createdAt < known.at) known.at = createdAt;
    imports.set(id, known);
  }
  return [...imports.values()].sort((a, b) => (a.at < b.at ? 1 : -1));
}
