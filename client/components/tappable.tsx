import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

/** The base of everything that is tapped: a button that dims under a finger. */
export const Tappable = ({ style, ...rest }: TappableProps) => (
  <Pressable
    role="button"
    {...rest}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      rest.disabled && styles.disabled,
    ]}
  />
);
