import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/theme';
import { Icon, type IconType } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  icon: IconType;
  label: string;
  text: string;
  color?: ColorName;
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 } });

/** Something to know, under a small label. */
export const Fact = ({ icon, label, text, color }: Props) => (
  <Row gap={12} top>
    <View style={styles.icon}>
      <Icon icon={icon} size={18} color={color} />
    </View>
    <Column grow gap={2}>
      <Text variant="caption">{label}</Text>
      <Text weight="medium" color={color ?? 'text'} selectable>
        {text}
      </Text>
    </Column>
  </Row>
);
