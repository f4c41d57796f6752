import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './day-view-styles';

interface Props {
  line?: 'plain' | 'flagged' | 'none';
  /** Keeps clear of the row above. */
  spaced?: boolean;
  testID?: string;
  children: ReactNode;
}

/** A row beside the dashed line that joins the day's stops. */
export function Rail({ line = 'plain', spaced, testID, children }: Props) {
  const styles = useStyles();
  const drawn = line !== 'none';
  return (
    <View
      testID={testID}
      style={[drawn && styles.rail, spaced && styles.railSpaced]}
    >
      {drawn && (
        <View style={styles.railWindow}>
          <View
            style={[styles.railLine, line === 'flagged' && styles.railFlagged]}
          />
        </View>
      )}
      {children}
    </View>
  );
}
