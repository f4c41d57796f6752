import type { ContactDraft } from '@roundbrush/core/contacts/draft';
import type { Entry } from '@roundbrush/core/contacts/entry';
import { canBeSaved, mended, settled } from '@roundbrush/core/contacts/mend';
import { type Country, formatPhone } from '@roundbrush/core/contacts/phone';
import type { PreviewRow } from '@roundbrush/core/contacts/preview';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Sheet } from '@/components/sheet';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useProfile } from '@/hooks/use-records';
import { MendFields } from './mend-fields';

interface Props {
  row: PreviewRow;
  onSave: (entry: Entry) => unknown;
  onClose: () => void;
}

const withLocalNumbers = (draft: ContactDraft, country: Country) => ({
  ...draft,
  phone: formatPhone(draft.phone, country),
  otherPhones: draft.otherPhones.map((other) => ({
    ...other,
    number: formatPhone(other.number, country),
  })),
});

export function MendSheet({ row, onSave, onClose }: Props) {
  const { country } = useProfile();
  const [original] = useState(() => withLocalNumbers(row.draft, country));
  const [typed, setTyped] = useState(original);
  const entry = mended(row, typed, country);
  const result = settled(row, entry, country);
  const queries = row.problems.filter(({ field }) => !field);
  const usualLabel =
    entry.problems.length > 0
      ? 'Keep as it is'
      : queries.length > 0
        ? 'Add anyway'
        : 'Save';

  return (
    <Sheet
      title={row.place || 'Contact'}
      onClose={async () =>
        (typed === original || (await confirmDiscard())) && onClose()
      }
      footer={
        <Button
          kind={usualLabel === 'Save' && !row.reason ? 'primary' : 'secondary'}
          label={row.reason ? 'Add as a separate client' : usualLabel}
          disabled={!canBeSaved(result)}
          onPress={() => onSave(result)}
        />
      }
    >
      {row.reason ? <Callout text={`${row.reason}.`} /> : null}
      {queries.map(({ message }) => (
        <Callout key={message} tone="warning" text={`${message}.`} />
      ))}
      <MendFields
        original={original}
        typed={typed}
        problems={entry.problems}
        onChange={setTyped}
      />
    </Sheet>
  );
}
