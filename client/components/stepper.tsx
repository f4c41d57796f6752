import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { Card } from './card';
import { Field, type FieldProps } from './field';
import { Row } from './layout';
import { Text } from './text';

interface Props extends FieldProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value in words. */
  text: string;
  onChange: (value: number) => void;
}

const styles = StyleSheet.create({ box: { padding: 6 } });

export const Stepper = ({
  value,
  min,
  max,
  step = 1,
  text,
  onChange,
  ...field
}: Props) => (
  <Field {...field}>
    <Card style={styles.box}>
      <Row spread>
        <IconButton
          icon={Minus}
          kind="tinted"
          label={`${field.label}: less`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="heading" aria-live="polite" center>
          {text}
        </Text>
        <IconButton
          icon={Plus}
          kind="tinted"
          label={`${field.label}: more`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Card>
  </Field>
);
