import { useNavigation } from '@react-navigation/native';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSyncState } from '@/hooks/use-sync-state';
import { Callout } from './callout';
import { syncSummary } from './sync-summary';

/** Says so when sync is behind. Otherwise it takes no room, margins included. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { icon, tone, title, quiet } = syncSummary(useSyncState());
  if (quiet) return null;
  return (
    <View role="status" testID="sync-banner" style={style}>
      <Callout
        icon={icon}
        tone={tone}
        text={title}
        action={{
          label: tone === 'danger' ? 'Review' : 'Details',
          onPress: () => navigation.navigate('SyncStatus'),
        }}
      />
    </View>
  );
}
