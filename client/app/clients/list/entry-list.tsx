import { type Entry, letterStarts } from '@roundbrush/core/clients/directory';
import type { Client } from '@roundbrush/core/records/types';
import { count } from '@roundbrush/core/text/format';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { ClientRow } from '@/components/client-row';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useSearchList } from '@/hooks/use-search-list';
import { useStyles } from '../client-list-styles';
import { LetterIndex } from './letter-index';

interface Props {
  entries: readonly Entry<Client>[];
  /** When this or the filter changes, the list starts from the top. */
  query: string;
  filter?: string;
  onPress: (client: Client) => void;
  header?: ReactElement | null;
  empty: ReactElement;
}

/** A shorter list is read at a glance, and needs no letters. */
const LETTERS_FROM = 12;

/** Clients from A to Z, in a card for each letter. */
export function EntryList({
  entries,
  query,
  filter,
  onPress,
  header,
  empty,
}: Props) {
  const styles = useStyles();
  const list = useSearchList<Entry<Client>>(`${filter} ${query}`);
  const lettered = query === '' && entries.length >= LETTERS_FROM;
  const starts = useMemo(
    () => (lettered ? letterStarts(entries) : []),
    [entries, lettered],
  );

  function renderItem({ item, index }: { item: Entry<Client>; index: number }) {
    const apart = (other?: Entry<Client>) =>
      !other || (lettered && other.letter !== item.letter);
    const first = apart(entries[index - 1]);
    const last = apart(entries[index + 1]);
    return (
      <>
        {first && lettered && (
          <Text variant="label" color="muted" style={styles.letter}>
            {item.letter}
          </Text>
        )}
        <View style={[styles.cell, first && styles.first, last && styles.last]}>
          <ClientRow client={item.client} onPress={onPress} />
        </View>
      </>
    );
  }

  return (
    <Column grow>
      <FlashList
        {...list}
        data={entries}
        renderItem={renderItem}
        showsVerticalScrollIndicator={!lettered}
        contentContainerStyle={[styles.list, lettered && styles.indexed]}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={
          entries.length > 0 ? (
            <Text variant="caption" center style={styles.total}>
              {count(entries.length, 'client')}
            </Text>
          ) : null
        }
      />
      {lettered && (
        <LetterIndex
          starts={starts}
          onJump={(index) =>
            list.ref.current?.scrollToIndex({ index, animated: false })
          }
        />
      )}
    </Column>
  );
}
