import type { Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { type Colors, darkColors, fonts, lightColors } from './tokens';

export function paperTheme(colors: Colors): MD3Theme {
  const dark = colors === darkColors;
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fonts.medium, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      tertiary: colors.accent,
      tertiaryContainer: colors.accentTint,
      onTertiaryContainer: colors.accent,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.quiet,
      onSurfaceVariant: colors.body,
      outline: colors.line,
      outlineVariant: colors.border,
      error: colors.danger,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      inversePrimary: (dark ? lightColors : darkColors).accent,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

const font = (fontFamily: string) => ({
  fontFamily,
  fontWeight: '400' as const,
});

export const navigationTheme = (colors: Colors): Theme => ({
  dark: colors === darkColors,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
  fonts: {
    regular: font(fonts.regular),
    medium: font(fonts.medium),
    bold: font(fonts.semibold),
    heavy: font(fonts.bold),
  },
});
