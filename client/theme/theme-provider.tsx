import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ColorsContext, darkColors, lightColors } from './index';
import { paperTheme } from './library-themes';
import { paperIcon } from './paper-icon';

const settings = { icon: paperIcon };

export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const theme = useMemo(() => paperTheme(colors), [colors]);
  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={theme} settings={settings}>
        {children}
      </PaperProvider>
    </ColorsContext>
  );
}
