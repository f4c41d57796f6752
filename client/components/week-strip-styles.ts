import { makeStyles, radius, space } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 6 },
  // Seven 44-point days fit a 320-point screen only from edge to edge.
  edgeToEdge: { marginHorizontal: 3 - space.gutter, gap: 1 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 7,
    paddingBottom: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  closed: { backgroundColor: colors.quiet },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  dots: { flexDirection: 'row', gap: 2, height: 5 },
  dot: {
    width: 5,
    borderRadius: radius.round,
    backgroundColor: colors.accentIcon,
  },
  selectedDot: { backgroundColor: colors.onAccent },
}));
