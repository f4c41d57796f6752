import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '@/theme';
import { Field, type FieldProps } from './field';
import { useStyles } from './field-styles';
import { Icon } from './icon';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** A unit or a button inside the box, after the text. */
  end?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  icon,
  hint,
  error,
  grow,
  end,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, grow }}>
      <View
        style={[
          styles.box,
          input.multiline && styles.tall,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && (
          <View style={input.multiline && styles.tallIcon}>
            <Icon icon={icon} size={18} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.tallInput, style]}
        />
        {end}
      </View>
    </Field>
  );
}

/** Props that make the keyboard's return key move on to another field. */
export const nextField = (focus: () => void): TextInputProps => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: focus,
});
