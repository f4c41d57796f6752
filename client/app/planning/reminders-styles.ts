import { makeStyles } from '@/theme';

export const useStyles = makeStyles(() => ({
  choice: { flexGrow: 1, flexBasis: '30%' },
  next: { gap: 2 },
}));
