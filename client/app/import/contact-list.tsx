import type { Entry } from '@roundbrush/core/contacts/entry';
import type { ListedEntry } from '@roundbrush/core/contacts/listing';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { Avatar } from '@/components/avatar';
import { EmptyState } from '@/components/empty-state';
import { Tappable } from '@/components/tappable';
import { ContactLine } from './contact-line';
import { useStyles } from './contact-list-styles';
import { Tick } from './tick';

interface Props {
  contacts: readonly ListedEntry[];
  searching: boolean;
  /** Left out where a tap chooses one contact. */
  ticked?: ReadonlySet<Entry>;
  onPress: (entry: Entry) => void;
}

export function ContactList({ contacts, searching, ticked, onPress }: Props) {
  const styles = useStyles();
  return (
    <FlashList
      data={contacts}
      extraData={ticked}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={searching ? 'Nobody matches' : 'No contacts here'}
          text={
            searching ? 'Try fewer letters.' : 'Go back and try another way.'
          }
        />
      }
      renderItem={({ item: { client } }) => (
        <Tappable
          role={ticked ? 'checkbox' : 'button'}
          aria-checked={ticked?.has(client.entry)}
          onPress={() => onPress(client.entry)}
          style={styles.row}
        >
          {ticked ? (
            <Tick on={ticked.has(client.entry)} />
          ) : (
            <Avatar person={client} />
          )}
          <ContactLine draft={client} />
        </Tappable>
      )}
    />
  );
}
