import { makeStyles, radius, space, touchSize, typography } from '@/theme';

const CHIP_GAP = 8;

export const useStyles = makeStyles((colors) => ({
  search: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  list: { padding: space.gutter },
  listHeading: { paddingTop: 20 },
  listRow: { paddingTop: 8 },
  clientCard: { paddingVertical: 12 },
  proposals: { alignItems: 'stretch' },
  proposal: {
    flex: 1,
    gap: 2,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  proposalChosen: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  proposalUnfit: { backgroundColor: colors.warningTint },
  // These two keep their height when their words change, so no chip moves.
  reason: { minHeight: 2 * typography.caption.lineHeight, marginBottom: -8 },
  status: { minHeight: touchSize, marginVertical: -8 },
  weekBar: { marginVertical: -8, marginRight: -10 },
  grid: { margin: -CHIP_GAP / 2 },
  cell: { width: '25%', padding: CHIP_GAP / 2 },
  chip: { paddingHorizontal: 0, gap: 2 },
  slim: { marginVertical: -8 },
  occurrence: { paddingHorizontal: space.card, paddingVertical: 4 },
  clash: { paddingBottom: 10 },
}));
