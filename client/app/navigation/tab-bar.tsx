import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import Scissors from 'lucide-react-native/icons/scissors';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import type { TabName } from './flows';
import { useStyles } from './tab-bar-styles';

export const tabIcons = {
  Planning: Calendar,
  Clients: Users,
  Services: Scissors,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name, params }, index) => {
        const selected = index === state.index;
        const color = selected ? 'accent' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <Icon icon={tabIcons[name as TabName]} size={24} color={color} />
            <Text
              variant="caption"
              weight="medium"
              color={color}
              maxFontSizeMultiplier={1.4}
            >
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
