import { makeStyles, space } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 56,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    backgroundColor: colors.card,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  search: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  top: { paddingHorizontal: space.gutter, paddingVertical: 4 },
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  ticked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
