import { columnWidth, makeStyles } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.quiet },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: columnWidth,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
