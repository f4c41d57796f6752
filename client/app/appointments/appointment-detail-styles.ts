import { StyleSheet } from 'react-native';
import { space, touchSize } from '@/theme';

export const styles = StyleSheet.create({
  part: { padding: space.card },
  paymentLine: {
    minHeight: touchSize,
    marginVertical: -6,
    justifyContent: 'center',
  },
  method: { flexGrow: 1, flexBasis: '40%' },
  untouchable: { pointerEvents: 'none' },
  photos: { margin: -4 },
  photo: { width: '33.33%', padding: 4 },
});
