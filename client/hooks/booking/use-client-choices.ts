import { likelyCallers } from '@roundbrush/core/booking/habits';
import type { Client } from '@roundbrush/core/records/types';
import { useMemo, useState } from 'react';
import { useClientSearch } from '../use-client-search';
import { useNow } from '../use-now';
import { useDiary } from '../use-records';

export type ClientChoice =
  | { kind: 'heading'; group: ClientGroup }
  | {
      kind: 'client';
      group: ClientGroup;
      client: Client;
      lastStart?: number;
      intervalDays?: number | null;
    };

export type ClientGroup = 'here' | 'due' | 'recent' | 'rest';

/**
 * The clients to choose from. With no query the likely ones come first: those
 * who live at `address` if there is one, else those who are due or were seen last.
 */
export function useClientChoices(
  query: string,
  address: string | null,
  takenIds: string[],
) {
  const diary = useDiary();
  const now = useNow();
  const found = useClientSearch(query);
  const [callers] = useState(() =>
    likelyCallers(
      {
        visitsIn: diary.visitsIn,
        historyOf: (id) => diary.rowsOf('appointments', 'clientId', id),
      },
      now,
    ),
  );
  const taken = takenIds.join();
  const searching = query.trim() !== '';

  return useMemo(() => {
    const choices: ClientChoice[] = [];
    const listed = new Set(taken.split(','));

    function list(group: ClientGroup, rows: { client: Client }[]) {
      const fresh = rows.filter(({ client }) => !listed.has(client.id));
      const alone = group === 'rest' && choices.length === 0;
      if (fresh.length > 0 && !alone) choices.push({ kind: 'heading', group });
      for (const row of fresh) {
        listed.add(row.client.id);
        choices.push({ kind: 'client', group, ...row });
      }
    }

    const all = found.map((client) => ({ client }));
    if (!searching && address) {
      list(
        'here',
        all.filter(({ client }) => client.address === address),
      );
    } else if (!searching) {
      for (const group of ['due', 'recent'] as const) {
        const rows = callers[group].flatMap((caller) => {
          const client = diary.row('clients', caller.clientId);
          return client ? { ...caller, client } : [];
        });
        list(group, rows);
      }
    }
    list('rest', all);
    return choices;
  }, [diary, callers, found, searching, address, taken]);
}
