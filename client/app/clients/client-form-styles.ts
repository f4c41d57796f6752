import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  otherPhone: { marginTop: 8 },
  // The button keeps its full target without pushing the fields apart.
  addNumber: { alignSelf: 'flex-start', marginTop: -6, marginBottom: -12 },
  evenChip: { flexGrow: 1, paddingHorizontal: 6 },
  dayChip: {
    flex: 1,
    flexDirection: 'column',
    gap: 0,
    minWidth: 36,
    minHeight: 48,
    paddingHorizontal: 0,
  },
  suggestions: { marginHorizontal: -space.gutter },
  suggestionsContent: { gap: 6, paddingHorizontal: space.gutter },
});
