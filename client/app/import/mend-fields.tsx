import type { ContactDraft } from '@roundbrush/core/contacts/draft';
import type { Problem } from '@roundbrush/core/contacts/problems';
import { readNumbers } from '@roundbrush/core/contacts/raw-numbers';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { Tags } from '@/components/badge';
import { Callout } from '@/components/callout';
import { Column, Row } from '@/components/layout';
import { TextField, type TextFieldProps } from '@/components/text-field';
import { useProfile } from '@/hooks/use-records';

const asTyped = { autoComplete: 'off', autoCorrect: false } as const;

function NumberField(props: TextFieldProps & { value: string }) {
  const { country } = useProfile();
  const doubt = readNumbers([props], country).find(
    (number) => number.doubt,
  )?.doubt;
  return (
    <Column gap={8}>
      <TextField {...asTyped} icon={Phone} inputMode="tel" {...props} />
      {doubt ? <Callout tone="warning" text={`${doubt}.`} /> : null}
    </Column>
  );
}

interface Props {
  /** As the sheet opened. Notes that it lacks get no field. */
  original: ContactDraft;
  typed: ContactDraft;
  problems: Problem[];
  onChange: (typed: ContactDraft) => void;
}

export function MendFields({ original, typed, problems, onChange }: Props) {
  const bound = (
    name: Exclude<keyof ContactDraft, 'otherPhones' | 'tags'>,
  ) => ({
    value: typed[name],
    onChangeText: (text: string) => onChange({ ...typed, [name]: text }),
  });
  const checked = (name: Parameters<typeof bound>[0]) => ({
    ...asTyped,
    ...bound(name),
    error: problems.find(({ field }) => field === name)?.message,
  });
  const setOtherNumber = (index: number, number: string) =>
    onChange({
      ...typed,
      otherPhones: typed.otherPhones.map((other, at) =>
        at === index ? { ...other, number } : other,
      ),
    });

  return (
    <>
      <Row top>
        <TextField
          grow
          label="First name"
          autoCapitalize="words"
          {...checked('firstName')}
        />
        <TextField
          grow
          label="Last name"
          autoCapitalize="words"
          {...checked('lastName')}
        />
      </Row>
      <NumberField label="Phone" {...bound('phone')} />
      {typed.otherPhones.map(({ label, number }, index) => (
        <NumberField
          key={index}
          label={label || `Number ${index + 2}`}
          value={number}
          onChangeText={(text) => setOtherNumber(index, text)}
        />
      ))}
      <TextField
        label="E-mail"
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        {...checked('email')}
      />
      <TextField label="Address" icon={MapPin} {...checked('address')} />
      {original.accessNotes ? (
        <TextField multiline label="Access notes" {...checked('accessNotes')} />
      ) : null}
      {original.preferences ? (
        <TextField multiline label="Preferences" {...checked('preferences')} />
      ) : null}
      <Tags tags={typed.tags} />
    </>
  );
}
