import { StyleSheet } from 'react-native';
import { typography } from '@/theme';

export const styles = StyleSheet.create({
  amount: typography.title,
  method: { flexGrow: 1, flexBasis: '40%' },
});
