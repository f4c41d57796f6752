import { initials, type Named } from '@roundbrush/core/clients/name';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme';
import { Icon, type IconType } from './icon';
import { Text } from './text';
import { type Tone, toneInks, useToneFills } from './tones';

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

function Disc(props: { size: number; tone: Tone; children: ReactNode }) {
  const fills = useToneFills();
  const size = { width: props.size, height: props.size };
  return (
    <View aria-hidden style={[styles.disc, fills[props.tone], size]}>
      {props.children}
    </View>
  );
}

export const Avatar = ({
  person,
  size = 44,
}: {
  person: Named;
  size?: number;
}) => (
  <Disc size={size} tone="accent">
    <Text
      variant={size > 48 ? 'header' : 'label'}
      color="accent"
      allowFontScaling={false}
    >
      {initials(person)}
    </Text>
  </Disc>
);

/** An icon on a tinted disc. */
export const RoundIcon = ({
  icon,
  size = 40,
  tone = 'accent',
}: {
  icon: IconType;
  size?: number;
  tone?: Tone;
}) => (
  <Disc size={size} tone={tone}>
    <Icon icon={icon} size={Math.round(size * 0.46)} color={toneInks[tone]} />
  </Disc>
);
