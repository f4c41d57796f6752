import { makeStyles, space, touchSize } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    backgroundColor: colors.card,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  bar: { minHeight: 56, paddingHorizontal: 8 },
  tabBar: { minHeight: 64, paddingHorizontal: space.gutter },
  side: { minWidth: touchSize },
  title: { flex: 1 },
  body: { flex: 1 },
  content: { flexGrow: 1, padding: space.gutter, gap: space.section },
  footer: {
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingTop: 12,
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
}));
