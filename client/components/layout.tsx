import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the first and last child apart. */
  spread?: boolean;
  /** Aligns children at the top, not the middle. */
  top?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});

export const Column = ({ gap, grow, style, ...rest }: Props) => (
  <View {...rest} style={[grow && styles.grow, { gap }, style]} />
);

export const Row = ({
  gap = 8,
  grow,
  wrap,
  spread,
  top,
  style,
  ...rest
}: RowProps) => (
  <View
    {...rest}
    style={[
      styles.row,
      grow && styles.grow,
      wrap && styles.wrap,
      spread && styles.spread,
      top && styles.top,
      { gap },
      style,
    ]}
  />
);
