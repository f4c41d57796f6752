import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
});
