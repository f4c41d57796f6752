import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { radius, touchSize } from '@/theme';
import { Button } from './button';
import { Icon, type IconType } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { type Tone, toneInks, useToneFills } from './tones';

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconType;
  action?: { label: string; onPress: () => unknown };
}

const icons = {
  neutral: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

const styles = StyleSheet.create({
  callout: {
    minHeight: touchSize,
    borderRadius: radius.chip,
    paddingHorizontal: 12,
  },
  words: { paddingVertical: 10 },
  action: { maxWidth: '45%' },
});

/** A tinted line that says something worth knowing, with one way to act. */
export function Callout({
  text,
  title,
  tone = 'neutral',
  icon,
  action,
}: Props) {
  const fills = useToneFills();
  const ink = toneInks[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, fills[tone]]}
    >
      <Icon icon={icon ?? icons[tone]} size={18} color={ink} />
      <Column grow style={styles.words}>
        {title ? (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text color={ink}>{text}</Text>
      </Column>
      {action && (
        <Button
          {...action}
          kind="plain"
          small
          color={ink}
          style={styles.action}
        />
      )}
    </Row>
  );
}
