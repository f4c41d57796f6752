import { useState } from 'react';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { type Refusal, useRefusalActions } from '@/hooks/sync/use-sync-actions';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { SaveError } from '@/hooks/use-save';
import type { WrittenField } from './write-words';

const ONE_LINE = /^.{0,40}$/;

interface Props {
  refusal: Refusal;
  fields: WrittenField[];
  onClose: () => void;
}

export function MendSheet({ refusal, fields, onClose }: Props) {
  const { resend } = useRefusalActions();
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [errors, setErrors] = useState(refusal.error.fields ?? {});

  async function send() {
    try {
      await resend(refusal, typed);
    } catch (error) {
      const faults = (error instanceof SaveError && error.fields) || {};
      if (!fields.some(({ name }) => name in faults)) throw error;
      setErrors(faults);
    }
  }

  async function close() {
    if (Object.keys(typed).length === 0 || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title="Mend this change"
      onClose={close}
      footer={<Button label="Send again" onPress={send} />}
    >
      {fields.map(({ name, label, text }) => (
        <TextField
          key={name}
          label={label}
          multiline={!ONE_LINE.test(text)}
          value={typed[name] ?? text}
          error={errors[name]}
          onChangeText={(value) => setTyped({ ...typed, [name]: value })}
        />
      ))}
    </Sheet>
  );
}
