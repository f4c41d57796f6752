import { search } from '@roundbrush/core/clients/search';
import { count } from '@roundbrush/core/text/format';
import { useMemo, useState } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import type { Ticking } from '@/hooks/import/use-import';
import { useProfile } from '@/hooks/use-records';
import { ContactList } from './contact-list';
import { useStyles } from './contact-list-styles';
import { toggled } from './tick';

interface Props extends Ticking {
  onTick: (ticked: Ticking['ticked']) => void;
  onContinue: () => unknown;
  onBack: () => void;
}

export function TickContacts({
  contacts,
  limited,
  ticked,
  onTick,
  onContinue,
  onBack,
}: Props) {
  const styles = useStyles();
  const { country } = useProfile();
  const [query, setQuery] = useState('');
  const found = useMemo(
    () => search(contacts, query, country),
    [contacts, query, country],
  );
  const allTicked = found.every(({ client }) => ticked.has(client.entry));

  function toggleAll() {
    const next = new Set(ticked);
    for (const { client } of found)
      next[allTicked ? 'delete' : 'add'](client.entry);
    onTick(next);
  }

  return (
    <Screen
      title="Tick your clients"
      scroll={false}
      onBack={onBack}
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
          onPress={onContinue}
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
        onPress={(entry) => onTick(toggled(ticked, entry))}
      />
    </Screen>
  );
}
