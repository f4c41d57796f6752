import { makeStyles, radius, typography } from '@/theme';

export const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingLeft: 14,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  tall: { alignItems: 'flex-start' },
  tallIcon: { marginTop: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 12,
    color: colors.text,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    // The box shows the focus, in place of the browser's own ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tallInput: { minHeight: 84, textAlignVertical: 'top' },
  choice: { paddingRight: 12, paddingVertical: 6 },
  choiceText: { flex: 1 },
}));
