export const lightColors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  line: '#D1D5DB',
  quiet: '#F3F4F6',
  text: '#1F2937',
  body: '#374151',
  // A shade darker than the usual grey, to keep 4.5:1 on the tinted fills.
  muted: '#656C7A',
  accent: '#047857',
  accentIcon: '#059669',
  accentTint: '#ECFDF5',
  accentBorder: '#BBF7D0',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  backdrop: 'rgba(17, 24, 39, 0.5)',
} as const;

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  page: '#0D131C',
  card: '#171F2B',
  border: '#2B3544',
  line: '#4B5563',
  quiet: '#222B39',
  text: '#F3F4F6',
  body: '#D1D5DB',
  muted: '#9CA3AF',
  accent: '#34D399',
  accentIcon: '#34D399',
  accentTint: '#0E2C26',
  accentBorder: '#14563F',
  onAccent: '#04281C',
  danger: '#FCA5A5',
  dangerTint: '#3B1A1E',
  warning: '#FCD34D',
  warningTint: '#392B10',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** The same in light and dark: the mark, the welcome, and behind photos. */
export const fixedColors = {
  gradient: ['#047857', '#064E3B'],
  mint: '#A7F3D0',
  white: '#FFFFFF',
  black: '#000000',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  header: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const space = { gutter: 20, card: 16, section: 24 } as const;
export const radius = { card: 12, chip: 8, sheet: 20, round: 999 } as const;

/** The least width and height of anything that is tapped. */
export const touchSize = 44;
/** The widest that the app grows in a browser or on a tablet. */
export const columnWidth = 560;
