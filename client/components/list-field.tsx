import { fold } from '@roundbrush/core/text/fold';
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { ChoiceField, type FieldProps } from './field';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props extends FieldProps {
  value: string | null;
  options: () => string[];
  nameOf: (option: string) => string;
  onChange: (option: string) => void;
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.card, paddingVertical: 8 },
});

function ListSheet({
  label,
  value,
  options,
  nameOf,
  onChange,
  onClose,
}: Props & { onClose: () => void }) {
  const [query, setQuery] = useState('');
  const [all] = useState(() =>
    options()
      .map((option) => ({ option, key: fold(nameOf(option)) }))
      .sort((a, b) => (a.key < b.key ? -1 : 1)),
  );
  const wanted = fold(query);
  return (
    <Sheet title={label} scroll={false} onClose={onClose}>
      <View style={styles.padded}>
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={all.filter(({ key }) => key.includes(wanted))}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text style={styles.padded}>Nothing matches. Try fewer letters.</Text>
        }
        renderItem={({ item: { option } }) => (
          <ListRow
            title={nameOf(option)}
            end={option === value && <Icon icon={Check} color="accent" />}
            onPress={() => {
              onChange(option);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

/** One choice from a list long enough to need a search. */
export function ListField(props: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChoiceField
        {...props}
        value={props.value && props.nameOf(props.value)}
        onPress={() => setOpen(true)}
      />
      {open && <ListSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
