import type { TypedClient } from '@roundbrush/core/clients/form';
import { formatPhone, readPhone } from '@roundbrush/core/contacts/phone';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Callout } from '@/components/callout';
import { FormField } from '@/components/form-field';
import { Column } from '@/components/layout';
import type { TextFieldProps } from '@/components/text-field';
import { useProfile } from '@/hooks/use-records';

interface Props extends TextFieldProps {
  name: 'phone' | `otherPhones.${number}.number`;
}

// A number being dictated is not queried, and nothing moves under the next tap.
const QUERY_AFTER_MS = { typing: 3000, left: 350 };

/** Tidies a good number on leaving the field, and queries a doubtful one. */
export function PhoneField({ name, ...input }: Props) {
  const { control, setValue } = useFormContext<TypedClient>();
  const typed = useWatch({ control, name }) ?? '';
  const { country } = useProfile();
  const [focused, setFocused] = useState(false);
  const [rested, setRested] = useState(typed);
  const { stored, doubt } = readPhone(typed, country);

  useEffect(() => {
    const wait = QUERY_AFTER_MS[focused ? 'typing' : 'left'];
    const timer = setTimeout(() => setRested(typed), wait);
    return () => clearTimeout(timer);
  }, [typed, focused]);

  function leave() {
    setFocused(false);
    if (!doubt)
      setValue(name, formatPhone(stored, country), { shouldDirty: true });
  }

  return (
    <Column gap={8}>
      <FormField
        control={control}
        name={name}
        icon={Phone}
        inputMode="tel"
        autoComplete="off"
        onFocus={() => setFocused(true)}
        onBlur={leave}
        {...input}
      />
      {doubt && rested === typed && (
        <Callout
          tone="warning"
          text={`${doubt}. Check it, or keep it as it is.`}
        />
      )}
    </Column>
  );
}
