import { search } from '@roundbrush/core/clients/search';
import type { Entry } from '@roundbrush/core/contacts/entry';
import type { ListedEntry } from '@roundbrush/core/contacts/listing';
import { count } from '@roundbrush/core/text/format';
import { useMemo, useState } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { confirmDiscard, useDiscardGuard } from '@/hooks/use-discard-guard';
import { useProfile } from '@/hooks/use-records';
import { ContactList } from './contact-list';
import { useStyles } from './contact-list-styles';
import { toggled } from './tick';

interface Props {
  contacts: ListedEntry[];
  limited: boolean;
  onTicked: (entries: Entry[]) => unknown;
  onBack: () => void;
}

export function TickContacts({ contacts, limited, onTicked, onBack }: Props) {
  const styles = useStyles();
  const { country } = useProfile();
  const [query, setQuery] = useState('');
  const [ticked, setTicked] = useState<ReadonlySet<Entry>>(new Set());
  const found = useMemo(
    () => search(contacts, query, country),
    [contacts, query, country],
  );
  const allTicked = found.every(({ client }) => ticked.has(client.entry));
  useDiscardGuard(ticked.size > 0);

  function toggleAll() {
    const next = new Set(ticked);
    for (const { client } of found)
      next[allTicked ? 'delete' : 'add'](client.entry);
    setTicked(next);
  }

  const inListOrder = () =>
    contacts
      .map(({ client }) => client.entry)
      .filter((entry) => ticked.has(entry));

  return (
    <Screen
      title="Tick your clients"
      scroll={false}
      onBack={async () =>
        (ticked.size === 0 || (await confirmDiscard())) && onBack()
      }
      header={
        <Column gap={8} style={styles.search}>
          <SearchField
            label="Search contacts"
            value={query}
            onChangeText={setQuery}
          />
          {limited && (
            <Callout text="Your phone shares only some contacts with Roundbrush. Share more in its Settings." />
          )}
        </Column>
      }
      footer={
        <Button
          label={ticked.size > 0 ? `Continue with ${ticked.size}` : 'Continue'}
          disabled={ticked.size === 0}
          onPress={() => onTicked(inListOrder())}
        />
      }
    >
      {found.length > 0 && (
        <Row spread style={styles.top}>
          <Text color="muted">{count(found.length, 'contact')}</Text>
          <Button
            kind="plain"
            small
            label={allTicked ? 'Untick all' : 'Tick all'}
            onPress={toggleAll}
          />
        </Row>
      )}
      <ContactList
        contacts={found}
        searching={query !== ''}
        ticked={ticked}
        onPress={(entry) => setTicked(toggled(ticked, entry))}
      />
    </Screen>
  );
}
