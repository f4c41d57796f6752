import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StoreProvider } from '@/hooks/store-provider';
import { ThemeProvider } from '@/theme/theme-provider';
import { useStyles } from './app-styles';
import { CrashGuard } from './crash-guard';
import { RootNavigator } from './navigation/root-navigator';

/** Keeps the app to a centred column in a wide window. */
function Frame({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

export function App() {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  return (
    <SafeAreaProvider>
      <StoreProvider>
        <ThemeProvider>
          <StatusBar style="auto" />
          <Frame>
            <CrashGuard>
              {(fontsLoaded || fontError) && <RootNavigator />}
            </CrashGuard>
          </Frame>
        </ThemeProvider>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
