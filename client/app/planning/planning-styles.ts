import { makeStyles, space, touchSize } from '@/theme';

export const useStyles = makeStyles(() => ({
  dateBar: { paddingLeft: space.gutter, paddingRight: 6, marginTop: -6 },
  month: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: touchSize,
  },
  strip: { paddingHorizontal: space.gutter, paddingBottom: 12 },
  banner: { paddingHorizontal: space.gutter, paddingTop: 12 },
}));
