import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { useStyles } from './contact-list-styles';

/** The drawing of a checkbox. What holds it takes the tap and the role. */
export function Tick({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tick, on && styles.ticked]}>
      {on && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

export function toggled<Item>(set: ReadonlySet<Item>, item: Item) {
  const next = new Set(set);
  if (!next.delete(item)) next.add(item);
  return next;
}
