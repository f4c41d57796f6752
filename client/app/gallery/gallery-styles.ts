import { fixedColors, makeStyles, radius, touchSize } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  bar: { minHeight: touchSize, marginTop: -12, marginBottom: -8 },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.quiet,
  },
  chosen: { borderWidth: 3, borderColor: colors.accent },
  image: { width: '100%', height: '100%' },
  elsewhere: { paddingHorizontal: 4 },
  tick: {
    position: 'absolute',
    top: 4,
    right: 4,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: fixedColors.white,
    backgroundColor: colors.backdrop,
  },
  ticked: { backgroundColor: colors.accent },
  preview: {
    height: 200,
    borderRadius: radius.card,
    backgroundColor: colors.quiet,
  },
}));
