import { columnWidth, makeStyles, radius, space } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  outside: { flexGrow: 1, minHeight: 72 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: columnWidth,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { flexBasis: 720 },
  bar: { paddingLeft: space.gutter, paddingRight: 8, paddingVertical: 8 },
  content: { gap: 16, paddingHorizontal: space.gutter, paddingVertical: 4 },
  footer: { gap: 8, paddingHorizontal: space.gutter, paddingTop: 12 },
  centred: { justifyContent: 'center', padding: space.gutter },
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    backgroundColor: colors.card,
    borderRadius: radius.sheet,
  },
  dialogContent: { padding: space.section, gap: 20 },
}));
