import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Column } from './layout';
import { Text } from './text';

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});

/** A labelled bar. With no `fraction`, it just shows that work goes on. */
export const Progress = (props: { label: string; fraction?: number }) => (
  <Column gap={8} role="status">
    <View aria-hidden style={styles.bar}>
      <ProgressBar
        progress={props.fraction}
        indeterminate={props.fraction === undefined}
        style={styles.bar}
      />
    </View>
    <Text variant="caption" center>
      {props.label}
    </Text>
  </Column>
);
