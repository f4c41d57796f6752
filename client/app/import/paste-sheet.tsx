import { fullName } from '@roundbrush/core/clients/name';
import { numbersOf } from '@roundbrush/core/clients/numbers';
import type { ContactDraft } from '@roundbrush/core/contacts/draft';
import { formatPhone } from '@roundbrush/core/contacts/phone';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import type { PastedMessage } from '@/hooks/import/use-pasted-message';
import { useProfile } from '@/hooks/use-records';

interface Props {
  message: PastedMessage;
  onChangeText: (text: string) => void;
  onDraft: (draft: ContactDraft) => void;
  onClose: () => void;
}

export function PasteSheet({ message, onChangeText, onDraft, onClose }: Props) {
  const { country } = useProfile();
  const draft = message.read(message.text);
  const numbers = numbersOf(draft).map((number) =>
    formatPhone(number, country),
  );
  const details = [
    { icon: User, name: 'name', value: fullName(draft) },
    { icon: Phone, name: 'number', value: numbers.join(', ') },
    { icon: Mail, name: 'e-mail', value: draft.email },
    { icon: MapPin, name: 'address', value: draft.address },
  ];
  const found = details.some(({ value }) => value);

  function fillIn() {
    onClose();
    onDraft(draft);
  }

  return (
    <Sheet
      title="Paste a message"
      onClose={onClose}
      footer={
        <Button label="Fill in the form" disabled={!found} onPress={fillIn} />
      }
    >
      <TextField
        label="The client’s message"
        placeholder="Copy their text or e-mail, and paste it here"
        hint="It is read on this device, and is not kept."
        multiline
        numberOfLines={5}
        value={message.text}
        onChangeText={onChangeText}
      />
      {found ? (
        <Card tinted>
          {details.map(({ icon, name, value }) => (
            <Row key={name} gap={10}>
              <Icon icon={icon} size={18} color={value ? 'accent' : 'muted'} />
              <Text
                color={value ? 'text' : 'muted'}
                weight={value ? 'medium' : 'regular'}
              >
                {value || `No ${name} found`}
              </Text>
            </Row>
          ))}
        </Card>
      ) : message.text.trim() ? (
        <Callout text="No name, number, e-mail or address found in this text." />
      ) : null}
    </Sheet>
  );
}
