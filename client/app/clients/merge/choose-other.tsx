import { fullName } from '@roundbrush/core/clients/name';
import type { Client } from '@roundbrush/core/records/types';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { RowsCard } from '@/components/card';
import { ClientRow } from '@/components/client-row';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useMatches } from '@/hooks/clients/use-catalogue';
import { useEntrySearch } from '@/hooks/use-client-search';
import { useStyles } from '../client-list-styles';
import { EntryList } from '../list/entry-list';

interface Props {
  client: Client;
  onChoose: (other: Client) => void;
}

export function ChooseOther({ client, onChoose }: Props) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const found = useEntrySearch(query);
  const others = useMemo(
    () => found.filter((entry) => entry.client.id !== client.id),
    [found, client.id],
  );
  const likely = useMatches(client, client.id).filter(
    ({ likeness }) => likeness !== 'household',
  );

  const likelyFirst = (
    <Column gap={24} style={styles.lead}>
      <Section title="Possibly the same person">
        <RowsCard>
          {likely.map(({ person }) => (
            <ClientRow key={person.id} client={person} onPress={onChoose} />
          ))}
        </RowsCard>
      </Section>
      <Text variant="heading" role="heading" aria-level={2}>
        All clients
      </Text>
    </Column>
  );

  return (
    <Screen
      title={`Merge ${fullName(client)} with…`}
      scroll={false}
      header={
        <Column style={styles.tools}>
          <SearchField
            label="Search by name or phone"
            value={query}
            onChangeText={setQuery}
          />
        </Column>
      }
    >
      <EntryList
        entries={others}
        query={query}
        onPress={onChoose}
        header={!query && likely.length > 0 ? likelyFirst : null}
        empty={
          <EmptyState
            icon={SearchX}
            title="No other client found"
            text="Merging joins two records of one person."
          />
        }
      />
    </Screen>
  );
}
