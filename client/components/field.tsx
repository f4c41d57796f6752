import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useStyles } from './field-styles';
import { Icon, type IconType } from './icon';
import { Column } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  icon?: IconType;
  hint?: string;
  error?: string;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

/** The label above a control, and its error or hint below. */
export const Field = (props: FieldProps & { children: ReactNode }) => (
  <Column gap={6} grow={props.grow}>
    {!props.hideLabel && (
      <Text variant="label" color="body">
        {props.label}
      </Text>
    )}
    {props.children}
    {props.error ? (
      <Text role="alert" aria-live="polite" color="danger">
        {props.error}
      </Text>
    ) : props.hint ? (
      <Text variant="caption">{props.hint}</Text>
    ) : null}
  </Column>
);

interface ChoiceFieldProps extends FieldProps {
  /** What is chosen, in words. */
  value: string | null;
  placeholder?: string;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function ChoiceField({
  value,
  placeholder = 'Choose',
  onPress,
  ...field
}: ChoiceFieldProps) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, styles.choice, !!field.error && styles.invalid]}
      >
        {field.icon && <Icon icon={field.icon} size={18} />}
        <Text
          variant="input"
          color={value === null ? 'muted' : 'text'}
          style={styles.choiceText}
        >
          {value ?? placeholder}
        </Text>
        {!field.grow && <Icon icon={ChevronDown} size={18} />}
      </Tappable>
    </Field>
  );
}
