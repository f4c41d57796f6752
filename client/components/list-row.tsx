import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAction } from '@/hooks/use-action';
import { RoundIcon } from './avatar';
import { Icon, type IconType } from './icon';
import { Column } from './layout';
import { useStyles } from './list-row-styles';
import { Tappable } from './tappable';
import { Text } from './text';
import type { Tone } from './tones';

interface Words {
  title: string;
  detail?: string | null;
  icon?: IconType;
  tone?: Tone;
}

const RowWords = ({ title, detail, icon, tone }: Words) => (
  <>
    {icon && <RoundIcon icon={icon} tone={tone} />}
    <Column grow>
      <Text
        variant="input"
        weight="medium"
        color={tone === 'danger' ? 'danger' : 'text'}
      >
        {title}
      </Text>
      {detail ? <Text color="muted">{detail}</Text> : null}
    </Column>
  </>
);

interface ListRowProps extends Words {
  onPress?: () => unknown;
  /** Stands at the end, in place of the chevron. Null shows nothing. */
  end?: ReactNode;
}

/** A row of a `RowsCard`. */
export function ListRow({
  onPress,
  end = onPress && <Icon icon={ChevronRight} />,
  ...words
}: ListRowProps) {
  const styles = useStyles();
  const action = useAction(() => onPress?.());
  const content = (
    <>
      <RowWords {...words} />
      {action.busy ? <ActivityIndicator aria-hidden size={18} /> : end}
    </>
  );
  return onPress ? (
    <Tappable onPress={action.run} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Words {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so a thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...words }: SwitchRowProps) {
  const styles = useStyles();
  const toggle = useAction(() => onChange(!value));
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={toggle.run}
      style={styles.row}
    >
      <RowWords {...words} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}
