import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  field: { maxWidth: '100%', paddingRight: 12 },
});
