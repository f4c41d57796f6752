import type { ContactDraft } from '@roundbrush/core/contacts/draft';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Contact from 'lucide-react-native/icons/contact';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { useContactPicker } from '@/hooks/import/use-contact-picker';
import { usePastedMessage } from '@/hooks/import/use-pasted-message';
import { ChooseContactSheet } from './choose-contact-sheet';
import { ContactsTrouble } from './contacts-trouble';
import { PasteSheet } from './paste-sheet';

const look = { kind: 'secondary', small: true, grow: true } as const;

/** The two ways to fill a client's form without typing. */
export function PrefillButtons({
  onDraft,
}: {
  onDraft: (draft: ContactDraft) => void;
}) {
  const picker = useContactPicker(onDraft);
  const paste = usePastedMessage();
  return (
    <Column gap={8}>
      <Row wrap>
        <Button
          {...look}
          icon={Contact}
          label={picker.readsPhone ? 'From contacts' : 'Contact file'}
          onPress={picker.pick}
        />
        <Button
          {...look}
          icon={ClipboardPaste}
          label="Paste a message"
          onPress={paste.open}
        />
      </Row>
      <ContactsTrouble {...picker} instead="type the details below" />
      {picker.choices && (
        <ChooseContactSheet
          contacts={picker.choices}
          onDraft={onDraft}
          onClose={picker.dismiss}
        />
      )}
      {paste.message && (
        <PasteSheet
          message={paste.message}
          onChangeText={paste.setText}
          onDraft={onDraft}
          onClose={paste.close}
        />
      )}
    </Column>
  );
}
