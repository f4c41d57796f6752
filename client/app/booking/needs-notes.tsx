import { note } from '@roundbrush/core/records/fields';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { TextField } from '@/components/text-field';
import { useDiary } from '@/hooks/use-records';
import type { PartProps } from './part-props';

export function NeedsNotes({ form }: Pick<PartProps, 'form'>) {
  const diary = useDiary();
  const { people } = form.draft;
  return people.map(({ clientId, needsNote }, index) => {
    const name = people.length > 1 && diary.row('clients', clientId)?.firstName;
    return (
      <TextField
        key={clientId}
        label={`${name || 'Client'}’s needs`}
        icon={MessageSquareText}
        placeholder="What they would like this time"
        multiline
        error={note.safeParse(needsNote).error?.issues[0]?.message}
        value={needsNote}
        onChangeText={(typed) => form.changePerson(index, { needsNote: typed })}
      />
    );
  });
}
