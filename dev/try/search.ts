import { readFile } from 'node:fs/promises';
import { directoryOf } from '@roundbrush/core/clients/directory';
import { search, type Searchable } from '@roundbrush/core/clients/search';

interface SearchCase {
  id: string;
  country?: string;
  clients: Searchable[];
  query: string;
}

/** The last names that each case's query finds, in the list's order. */
export async function run(path: string) {
  const cases: SearchCase[] = JSON.parse(await readFile(path, 'utf8'));
  return Object.fromEntries(
    cases.map(({ id, country, clients, query }) => [
      id,
      search(directoryOf(clients, country), query, country).map(
        ({ client }) => client.lastName,
      ),
    ]),
  );
}
