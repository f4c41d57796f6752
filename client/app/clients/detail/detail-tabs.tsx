import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useStyles } from '../client-detail-styles';

const tabs = [
  { name: 'info', label: 'Info' },
  { name: 'history', label: 'History' },
  { name: 'payments', label: 'Payments' },
  { name: 'notes', label: 'Technical notes' },
  { name: 'gallery', label: 'Gallery' },
] as const;

export type DetailTab = (typeof tabs)[number]['name'];

/** Below this width, the five names fit only in the smaller type. */
const ROOMY_WIDTH = 375;

export function DetailTabs(props: {
  value: DetailTab;
  onChange: (tab: DetailTab) => void;
}) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map(({ name, label }) => {
        const chosen = name === props.value;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={chosen}
            onPress={() => props.onChange(name)}
            style={styles.tab}
          >
            <View style={[styles.tabMark, chosen && styles.tabChosen]}>
              <Text
                variant={width < ROOMY_WIDTH ? 'caption' : 'body'}
                weight={chosen ? 'semibold' : 'medium'}
                color={chosen ? 'accent' : 'muted'}
              >
                {label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}
