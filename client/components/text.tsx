import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, fonts, makeStyles, typography } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  center?: boolean;
}

const eachAs = <Name extends string>(
  values: Record<Name, string>,
  property: 'color' | 'fontFamily',
) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      { [property]: value },
    ]),
  ) as Record<Name, object>;

const useInks = makeStyles((colors) => eachAs(colors, 'color'));
const useStyles = makeStyles(() => ({
  ...typography,
  ...eachAs(fonts, 'fontFamily'),
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
}));

const usualColors: { [Variant in keyof typeof typography]?: ColorName } = {
  body: 'body',
  caption: 'muted',
};

export function Text({
  variant = 'body',
  color = usualColors[variant] ?? 'text',
  weight,
  center,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const inks = useInks();
  return (
    <NativeText
      {...rest}
      style={[
        styles.base,
        styles[variant],
        inks[color],
        weight && styles[weight],
        center && styles.center,
        style,
      ]}
    />
  );
}
