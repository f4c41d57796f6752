import { useNavigation } from '@react-navigation/native';
import { byVerdict } from '@roundbrush/core/contacts/preview';
import { count } from '@roundbrush/core/text/format';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { type Preview, rowsToAdd } from '@/hooks/import/use-import';

interface Props {
  preview: Preview;
  onReview: () => unknown;
  onUndo: () => unknown;
}

export function ImportDone({ preview, onReview, onUndo }: Props) {
  const navigation = useNavigation();
  const added = rowsToAdd(preview);
  const { attention, known } = byVerdict(preview.rows);
  return (
    <Screen
      title="Import clients"
      kind="form"
      gap={12}
      footer={
        <>
          <Button
            kind="secondary"
            icon={Undo2}
            label="Undo import"
            onPress={onUndo}
          />
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState
        icon={CircleCheck}
        title={`${count(added.length, 'client')} added`}
        text={
          added.some(({ draft }) => draft.address)
            ? 'Their addresses are located in the background while you are online.'
            : 'They are ready to be booked.'
        }
      />
      {attention.length > 0 && (
        <Callout
          tone="warning"
          text={`Left out: ${count(attention.length, 'contact that needs', 'contacts that need')} attention.`}
          action={{ label: 'Review', onPress: onReview }}
        />
      )}
      {known.length > 0 && (
        <Callout
          text={`${count(known.length, 'contact was', 'contacts were')} already here.`}
        />
      )}
    </Screen>
  );
}
