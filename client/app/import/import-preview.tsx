import type { Entry } from '@roundbrush/core/contacts/entry';
import { hasName, keepingAll } from '@roundbrush/core/contacts/mend';
import {
  byVerdict,
  type PreviewRow,
  type Verdict,
} from '@roundbrush/core/contacts/preview';
import type { Table } from '@roundbrush/core/contacts/source';
import { count } from '@roundbrush/core/text/format';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { runInSlices } from '@/hooks/import/in-slices';
import { type Preview, rowsToAdd } from '@/hooks/import/use-import';
import { useProfile } from '@/hooks/use-records';
import { useStyles } from './import-preview-styles';
import { MendSheet } from './mend-sheet';
import { PreviewCard } from './preview-card';
import { PreviewNotes } from './preview-notes';
import { toggled } from './tick';
import { VerdictTabs } from './verdict-tabs';

interface Props {
  preview: Preview;
  onLeaveOut: (leftOut: ReadonlySet<number>) => void;
  onMend: (entries: Entry[]) => Promise<void>;
  onColumns: (table: Table) => void;
  onAdd: () => unknown;
  onBack: () => void;
}

const emptyStates = {
  new: {
    icon: UserPlus,
    title: 'Nobody new',
    text: 'These contacts are clients already, or need attention first.',
  },
  attention: {
    icon: CircleCheck,
    title: 'Nothing to mend',
    text: 'Every contact can be saved as it is.',
  },
  known: {
    icon: UserCheck,
    title: 'No duplicates',
    text: 'None of these contacts is a client yet.',
  },
};
const verdicts = Object.keys(emptyStates) as Verdict[];

export function ImportPreview({
  preview,
  onLeaveOut,
  onMend,
  onColumns,
  onAdd,
  onBack,
}: Props) {
  const styles = useStyles();
  const { country } = useProfile();
  const { rows, entries, leftOut } = preview;
  const groups = useMemo(() => byVerdict(rows), [rows]);
  const [shown, setShown] = useState(
    () => verdicts.find((verdict) => groups[verdict].length > 0) ?? 'new',
  );
  const [opened, setOpened] = useState<PreviewRow | null>(null);
  const adding = rowsToAdd(preview).length;
  const unmended = groups.attention.length;

  async function mendOne(mended: Entry) {
    await onMend(
      entries.map((entry, index) => (index === opened?.index ? mended : entry)),
    );
    setOpened(null);
  }

  const keepAll = async () =>
    onMend(await runInSlices(keepingAll(entries, groups.attention, country)));

  return (
    <Screen
      title="Check the list"
      scroll={false}
      onBack={onBack}
      header={<VerdictTabs groups={groups} shown={shown} onShow={setShown} />}
      footer={
        <>
          {unmended > 0 && (
            <Text variant="caption" center>
              {count(unmended, 'contact needs', 'contacts need')} attention and
              will be left out.
            </Text>
          )}
          <Button
            label={
              adding > 0
                ? `Import ${count(adding, 'client')}`
                : 'Nothing to import'
            }
            disabled={adding === 0}
            onPress={onAdd}
          />
        </>
      }
    >
      <FlashList
        key={shown}
        data={groups[shown]}
        extraData={leftOut}
        keyExtractor={({ index }) => String(index)}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column gap={8} style={styles.notes}>
            <PreviewNotes preview={preview} onColumns={onColumns} />
            {shown === 'attention' && groups.attention.some(hasName) && (
              <Callout
                tone="warning"
                text="Tap one to mend it, or keep all that have a name as they are."
                action={{ label: 'Keep all', onPress: keepAll }}
              />
            )}
            {shown === 'known' && groups.known.length > 0 && (
              <Callout text="These are not added again, and your clients stay as they are." />
            )}
          </Column>
        }
        ListEmptyComponent={<EmptyState {...emptyStates[shown]} />}
        renderItem={({ item }) => (
          <PreviewCard
            row={item}
            ticked={!leftOut.has(item.index)}
            onTick={() => onLeaveOut(toggled(leftOut, item.index))}
            onOpen={() => setOpened(item)}
          />
        )}
      />
      {opened && (
        <MendSheet
          row={opened}
          onSave={mendOne}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
