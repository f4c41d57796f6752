import { StyleSheet } from 'react-native';
import { fixedColors } from '@/theme';

export const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: fixedColors.black },
  bar: { padding: 8 },
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  fill: { flex: 1 },
});
