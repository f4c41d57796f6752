import { makeStyles, radius, space } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  tabs: {
    alignItems: 'stretch',
    paddingHorizontal: space.gutter,
    paddingBottom: 12,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 72,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  warning: { backgroundColor: colors.warningTint, borderColor: colors.warning },
  body: { backgroundColor: colors.quiet, borderColor: colors.muted },
  list: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  notes: { paddingVertical: 12 },
  card: {
    flexDirection: 'row',
    alignItems: 'stretch',
    gap: 0,
    padding: 0,
    marginBottom: 8,
  },
  tickTarget: {
    justifyContent: 'center',
    paddingLeft: space.card,
    paddingRight: 14,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
    paddingRight: 12,
  },
  alone: { paddingLeft: space.card },
  remark: { marginTop: 4 },
  remarkIcon: { marginTop: 2 },
}));
