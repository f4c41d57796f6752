import { FlashList, type FlashListProps } from '@shopify/flash-list';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useComplete } from '@/hooks/use-sync-state';
import { space } from '@/theme';
import { Callout } from './callout';
import { Footer } from './screen';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'numColumns'
> {
  render: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
  footer: ReactNode;
}

const HALF_GAP = 4;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: space.gutter - HALF_GAP },
  cell: { padding: HALF_GAP },
});

export const StillFetching = () => (
  <Callout
    icon={CloudDownload}
    text="Your records are still being fetched, so some may be missing here."
  />
);

/** One tab of a client's records: a list of any length over a pinned button. */
export function RecordList<Item extends { id: string }>({
  render,
  header,
  empty,
  footer,
  ...list
}: Props<Item>) {
  const complete = useComplete();
  const cell = (content: ReactNode) =>
    content ? <View style={styles.cell}>{content}</View> : null;
  return (
    <View style={styles.fill}>
      <FlashList
        // FlashList mounts a prepended item as its last child. Remounting keeps
        // the screen reader's order equal to `data` and resets the scroll offset.
        key={list.data?.[0]?.id}
        {...list}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => cell(render(item))}
        ListHeaderComponent={
          <>
            {cell(!complete && <StillFetching />)}
            {cell(header)}
          </>
        }
        ListEmptyComponent={complete ? empty : null}
        // An insertion after index 0 must not change the scroll offset.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <Footer>{footer}</Footer>
    </View>
  );
}
