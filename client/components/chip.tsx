import Check from 'lucide-react-native/icons/check';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles, radius, touchSize } from '@/theme';
import { Icon, type IconType } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  label: string;
  onPress: () => void;
  /** Left out for a chip that acts and is never on. */
  selected?: boolean;
  /** One of a set, filled when chosen. Other chips are ticked. */
  single?: boolean;
  /** Amber, for a choice that calls for care. Give an icon with it. */
  warning?: boolean;
  icon?: IconType;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: touchSize,
    minWidth: touchSize,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  off: { backgroundColor: colors.card, borderColor: colors.border },
  ticked: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  warning: {
    backgroundColor: colors.warningTint,
    borderColor: colors.warningTint,
  },
  warningOn: { borderColor: colors.warning },
}));

const inks = {
  off: 'text',
  ticked: 'accent',
  filled: 'onAccent',
  warning: 'warning',
} as const;

export function Chip({
  label,
  selected,
  single,
  warning,
  icon = selected && !single ? Check : undefined,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const chosenLook = single ? 'filled' : 'ticked';
  const look = warning ? 'warning' : selected ? chosenLook : 'off';
  const role = single ? 'radio' : 'checkbox';
  return (
    <Tappable
      {...rest}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      style={[
        styles.chip,
        styles[look],
        warning && selected && styles.warningOn,
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={16} color={inks[look]} />}
      <Text weight="medium" color={inks[look]} center>
        {label}
      </Text>
    </Tappable>
  );
}
