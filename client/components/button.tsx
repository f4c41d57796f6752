import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAction } from '@/hooks/use-action';
import { type ColorName, useColors } from '@/theme';
import { useStyles } from './button-styles';
import { Icon, type IconType } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const inks = {
  primary: 'onAccent',
  secondary: 'accent',
  tinted: 'accent',
  plain: 'accent',
  danger: 'card',
} as const;

interface CommonProps {
  label: string;
  /** If it returns a promise, taps wait for it, and a failure is shown. */
  onPress: () => unknown;
  kind?: keyof typeof inks;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends CommonProps {
  icon?: IconType;
  small?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  busy?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  color = inks[kind],
  icon,
  small,
  grow,
  busy,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const action = useAction(onPress);
  const waiting = busy || action.busy;
  return (
    <Tappable
      {...rest}
      aria-busy={waiting}
      onPress={() => busy || action.run()}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        styles[kind],
        style,
      ]}
    >
      {waiting ? (
        <ActivityIndicator aria-hidden size={18} color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text variant={small ? 'label' : 'heading'} color={color} center>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  kind = 'plain',
  color = kind === 'plain' ? 'text' : inks[kind],
  disabled,
  style,
}: CommonProps & { icon: IconType }) {
  const styles = useStyles();
  const action = useAction(onPress);
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => action.run()}
      style={[styles.round, styles[kind], style]}
    >
      <Icon icon={icon} size={22} color={color} />
    </Tappable>
  );
}
