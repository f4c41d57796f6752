import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { makeStyles, radius, space } from '@/theme';
import { Tappable } from './tappable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  tinted?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.card,
    gap: 12,
  },
  tinted: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentBorder,
  },
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
}));

export function Card({ onPress, tinted, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [styles.card, tinted && styles.tinted, style];
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

/** A card of rows with a line between each two. */
export function RowsCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
