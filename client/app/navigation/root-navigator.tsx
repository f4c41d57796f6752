import {
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo } from 'react';
import { useStage } from '@/hooks/use-account';
import { useColors } from '@/theme';
import { navigationTheme } from '@/theme/library-themes';
import { AuthNavigator } from '../auth/auth-navigator';
import { Setup } from '../setup/setup';
import { FirstSync } from '../sync/first-sync';
import { Unreadable } from '../sync/unreadable';
import { DiaryNavigator } from './diary-navigator';
import type { RouteParams } from './flows';

const Stack = createNativeStackNavigator();

const loneScreens = {
  unreadable: () => Unreadable,
  'first-sync': () => FirstSync,
  setup: () => Setup,
};

// Gives a browser's Back button its history. A reload starts on Planning.
const linking: LinkingOptions<RouteParams> = {
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: () => '/',
};

export function RootNavigator() {
  const stage = useStage();
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  if (stage === 'starting') return null;
  return (
    <NavigationContainer
      key={stage}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={hideSplash}
    >
      {stage === 'ready' ? (
        <DiaryNavigator />
      ) : stage === 'signed-out' ? (
        <AuthNavigator />
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name={stage} getComponent={loneScreens[stage]} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
