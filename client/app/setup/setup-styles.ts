import { makeStyles, radius } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  dots: { justifyContent: 'center', paddingBottom: 14 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  reached: { backgroundColor: colors.accentIcon },
  current: { width: 24 },
}));
