import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from './button';
import { FormField, type FormFieldProps } from './form-field';

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...field
}: FormFieldProps<Values, Output> & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      icon={Lock}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? 'At least 8 characters' : undefined}
      end={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide what you typed' : 'Show what you typed'}
          color="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
