import { search } from '@roundbrush/core/clients/search';
import type { ContactDraft } from '@roundbrush/core/contacts/draft';
import type { ListedEntry } from '@roundbrush/core/contacts/listing';
import { useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { useProfile } from '@/hooks/use-records';
import { ContactList } from './contact-list';
import { useStyles } from './contact-list-styles';

interface Props {
  contacts: ListedEntry[];
  onDraft: (draft: ContactDraft) => void;
  onClose: () => void;
}

export function ChooseContactSheet({ contacts, onDraft, onClose }: Props) {
  const styles = useStyles();
  const { country } = useProfile();
  const [query, setQuery] = useState('');
  return (
    <Sheet title="Choose a contact" scroll={false} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label="Search contacts"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ContactList
        contacts={search(contacts, query, country)}
        searching={query !== ''}
        onPress={({ draft }) => {
          onClose();
          onDraft(draft);
        }}
      />
    </Sheet>
  );
}
