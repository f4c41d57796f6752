import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from '@/theme';

export type IconType = LucideIcon;

interface Props {
  icon: IconType;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. What it stands for is said in the text beside it. */
export const Icon = memo(function Icon({
  icon: Drawing,
  size = 20,
  color = 'muted',
}: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} />
    </View>
  );
});
