import { makeStyles, radius, space, touchSize } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  header: { paddingBottom: 8 },
  inset: { paddingHorizontal: space.gutter },
  actions: { paddingHorizontal: 8 },
  action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 4 },
  mainDisc: {
    width: touchSize,
    height: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  actionsCard: { paddingHorizontal: 0, paddingVertical: 12 },
  tabs: { flexGrow: 1, paddingHorizontal: 8 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: touchSize,
    paddingHorizontal: 3,
  },
  tabMark: {
    minHeight: touchSize,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  tabChosen: { borderBottomColor: colors.accent },
  fact: { paddingHorizontal: space.card, paddingVertical: 12 },
  factIcon: { alignSelf: 'flex-start', marginTop: 10 },
}));
