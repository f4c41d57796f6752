import type { ComponentProps } from 'react';
import { Text } from '@/components/text';
import { useStyles } from './week-view-styles';

/** One line for the week's narrow columns. Day view has it all in full size. */
export const SmallText = (props: ComponentProps<typeof Text>) => (
  <Text
    variant="caption"
    numberOfLines={1}
    maxFontSizeMultiplier={1.15}
    {...props}
    style={[useStyles().small, props.style]}
  />
);
