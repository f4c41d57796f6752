import { View } from 'react-native';
import { makeStyles, radius, touchSize } from '@/theme';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.quiet,
    borderRadius: radius.card,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: touchSize, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.card - 3,
  },
  chosen: {
    backgroundColor: colors.card,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)',
  },
}));

/** Two or three views side by side, of which one is shown. */
export function Segmented<Value extends string>(props: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? 'accent' : 'body'} center>
                {label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
