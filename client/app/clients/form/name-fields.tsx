import type { TypedClient } from '@roundbrush/core/clients/form';
import { useFormContext } from 'react-hook-form';
import { FormField } from '@/components/form-field';
import { Row } from '@/components/layout';
import { nextField } from '@/components/text-field';

// Autofill would offer the hairdresser's own name.
const nameInput = {
  grow: true,
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

export function NameFields({ focusOn }: { focusOn?: keyof TypedClient }) {
  const { control, setFocus } = useFormContext<TypedClient>();
  return (
    <Row top>
      <FormField
        control={control}
        name="firstName"
        label="First name"
        autoFocus={focusOn === 'firstName'}
        {...nameInput}
        {...nextField(() => setFocus('lastName'))}
      />
      <FormField
        control={control}
        name="lastName"
        label="Last name"
        autoFocus={focusOn === 'lastName'}
        {...nameInput}
        {...nextField(() => setFocus('phone'))}
      />
    </Row>
  );
}
