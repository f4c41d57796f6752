import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useAccount } from '@/hooks/use-account';
import { styles } from './stage-screen-styles';

/** A screen that stands in the diary's place. Signing out is always a way off it. */
export function StageScreen({
  children,
  ...state
}: ComponentProps<typeof EmptyState>) {
  const { signOut } = useAccount();
  return (
    <Screen title="Roundbrush" onBack={null}>
      <View style={styles.centred}>
        <EmptyState {...state}>
          {children}
          <Button kind="plain" label="Sign out" onPress={signOut} />
        </EmptyState>
      </View>
    </Screen>
  );
}
