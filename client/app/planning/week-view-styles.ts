import { makeStyles, radius, space } from '@/theme';

/** The width of the hour labels. */
const AXIS = 22;

const across = { position: 'absolute', left: 0, right: 0 } as const;
const inset = {
  position: 'absolute',
  left: 1,
  right: 0,
  borderRadius: 6,
  overflow: 'hidden',
} as const;

export const useStyles = makeStyles((colors) => ({
  days: { flexDirection: 'row', marginLeft: AXIS },
  small: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2, flexShrink: 0 },

  heading: { alignItems: 'center', paddingBottom: 6 },
  number: {
    minWidth: 28,
    paddingVertical: 3,
    marginBottom: 2,
    borderRadius: radius.round,
  },
  today: { backgroundColor: colors.accent },
  driving: { minHeight: 28, alignSelf: 'stretch', marginHorizontal: -6 },

  content: { paddingTop: 14, paddingBottom: space.gutter, gap: space.section },
  summary: { paddingHorizontal: space.gutter, gap: 12 },
  hour: { position: 'absolute', left: 0, width: AXIS, marginTop: -7 },
  hourLine: {
    ...across,
    left: AXIS,
    height: 1,
    backgroundColor: colors.border,
  },
  layer: { ...across, top: 0, bottom: 0 },
  closed: {
    backgroundColor: colors.quiet,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  working: { ...across, backgroundColor: colors.card },

  blocked: {
    ...inset,

    alignItems: 'center',
    backgroundColor: colors.warningTint,
    paddingTop: 4,
  },
  free: {
    ...inset,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  drive: {
    pointerEvents: 'none',
    position: 'absolute',
    alignSelf: 'center',
    width: 4,
    backgroundColor: colors.line,
  },
  block: {
    ...inset,
    paddingLeft: 3,
    paddingTop: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.card,
    backgroundColor: colors.accent,
  },
  flagged: { backgroundColor: colors.danger },
  blockFlag: { position: 'absolute', right: 2, bottom: 2 },

  key: { justifyContent: 'center', columnGap: 14 },
  swatch: {
    position: 'relative',
    left: 0,
    right: 0,
    width: 12,
    height: 12,
    borderRadius: 3,
  },
}));
