import { makeStyles, radius, space } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: space.card,
    paddingVertical: 10,
  },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
