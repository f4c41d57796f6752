import { makeStyles, radius } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  figures: { alignItems: 'stretch' },
  figure: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: radius.chip,
    backgroundColor: colors.quiet,
  },
}));
