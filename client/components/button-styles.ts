import { makeStyles, radius, touchSize } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    minWidth: touchSize,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  small: { minHeight: touchSize, paddingHorizontal: 10, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  round: {
    width: touchSize,
    height: touchSize,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tinted: { backgroundColor: colors.accentTint },
  plain: { paddingHorizontal: 4 },
  danger: { backgroundColor: colors.danger },
}));
