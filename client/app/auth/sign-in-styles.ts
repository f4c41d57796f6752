import { fixedColors, makeStyles, radius, space } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 32,
    paddingBottom: 24 + radius.sheet,
  },
  name: { color: fixedColors.white, fontSize: 32, lineHeight: 40 },
  promise: { color: fixedColors.white, maxWidth: 280 },
  form: {
    gap: 16,
    marginTop: -radius.sheet,
    paddingHorizontal: space.gutter,
    paddingTop: space.section,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  forgot: { alignSelf: 'flex-end', marginVertical: -10 },
}));
