import { makeStyles } from '@/theme';

/** The text colour that goes on each tone's fill. */
export const toneInks = {
  neutral: 'body',
  accent: 'accent',
  warning: 'warning',
  danger: 'danger',
} as const;

export type Tone = keyof typeof toneInks;

export const useToneFills = makeStyles((colors) => ({
  neutral: { backgroundColor: colors.quiet },
  accent: { backgroundColor: colors.accentTint },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
}));
