import { makeStyles, radius, space, touchSize } from '@/theme';

/** From a card's edge to the line that joins the stops, under the start time. */
const RAIL_X = 34;

export const useStyles = makeStyles((colors) => ({
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 12,
    gap: 8,
  },
  mapIcon: { marginHorizontal: -12 },

  rail: { paddingLeft: RAIL_X + 14 },
  railSpaced: { paddingTop: 8 },
  // iOS dashes a border only if it runs all round, so three sides are cut off.
  railWindow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: RAIL_X,
    width: 2,
    overflow: 'hidden',
  },
  railLine: {
    flex: 1,
    width: 12,
    marginVertical: -2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.line,
  },
  railFlagged: { borderColor: colors.danger },

  leg: { minHeight: 38 },
  flag: {
    marginVertical: 8,
    borderRadius: radius.chip,
    backgroundColor: colors.dangerTint,
  },
  flagWords: { paddingHorizontal: 10, paddingVertical: 8 },
  flagAction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: touchSize,
    paddingHorizontal: 10,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },

  stop: { padding: 0, gap: 0 },
  stopNow: { borderColor: colors.accent },
  visit: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: space.card,
    paddingVertical: 12,
  },
  nextVisit: { borderTopWidth: 1, borderTopColor: colors.border },
  times: { minWidth: 48, flexShrink: 0 },
  wrapped: { rowGap: 2 },
  pin: { marginTop: 3 },

  quiet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: touchSize,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
  free: { borderStyle: 'dashed', borderColor: colors.line },
  blocked: { backgroundColor: colors.quiet },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
