import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fields: { columnGap: 24 },
  field: { maxWidth: '100%' },
});
