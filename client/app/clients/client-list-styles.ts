import { makeStyles, radius, space, touchSize } from '@/theme';

const indexWidth = 28;

export const useStyles = makeStyles((colors) => ({
  tools: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  list: { padding: space.gutter, paddingTop: 12 },
  indexed: { paddingTop: 0, paddingRight: indexWidth },
  letter: { paddingTop: 14, paddingBottom: 6, paddingLeft: 4 },
  cell: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  lead: { paddingTop: 12, paddingBottom: 8 },
  total: { paddingTop: 16 },
  rail: {
    position: 'absolute',
    top: 8,
    bottom: 8,
    right: 0,
    width: touchSize,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  index: {
    paddingLeft: touchSize - indexWidth,
    pointerEvents: 'box-only',
    cursor: 'pointer',
    userSelect: 'none',
  },
  indexLetter: {
    fontSize: 11,
  },
  bubble: {
    position: 'absolute',
    right: indexWidth + 28,
    width: 60,
    height: 60,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
