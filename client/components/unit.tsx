import { StyleSheet } from 'react-native';
import { Text } from './text';

const styles = StyleSheet.create({ unit: { flexShrink: 0, marginRight: 14 } });

/** A unit for the `end` of a text field. */
export const Unit = ({ children }: { children: string }) => (
  <Text color="muted" style={styles.unit}>
    {children}
  </Text>
);
