import type { ListName } from '@roundbrush/core/clients/catalogue';
import { search } from '@roundbrush/core/clients/search';
import { useMemo } from 'react';
import { useCatalogue } from './clients/use-catalogue';
import { useProfile } from './use-records';

/** The matching clients of one list, each with its letter. */
export function useEntrySearch(query: string, list: ListName = 'all') {
  const entries = useCatalogue().lists[list];
  const { country } = useProfile();
  return useMemo(
    () => search(entries, query, country),
    [entries, query, country],
  );
}

/** The clients whose name or number matches, A to Z. A blank query finds all. */
export function useClientSearch(query: string) {
  const entries = useEntrySearch(query);
  return useMemo(() => entries.map(({ client }) => client), [entries]);
}
