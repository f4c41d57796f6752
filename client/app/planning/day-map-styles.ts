import { makeStyles, radius, space } from '@/theme';

export const MAP_HEIGHT = 300;
export const PIN_SIZE = 30;

export const linkColors = {
  leg: 'accentIcon',
  flagged: 'danger',
  home: 'muted',
} as const;

export const useStyles = makeStyles((colors) => ({
  frame: { padding: 0, gap: 0, overflow: 'hidden' },
  map: { height: MAP_HEIGHT },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  homePin: { backgroundColor: colors.text },
  spot: { position: 'absolute', margin: -PIN_SIZE / 2 },
  scale: { position: 'absolute', left: 12, bottom: 8 },
  scaleBar: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.muted,
  },
  north: { position: 'absolute', right: 10, top: 8, alignItems: 'center' },
  stop: { paddingRight: 10 },
  stopWords: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: space.card - 2,
    paddingVertical: 12,
  },
}));
