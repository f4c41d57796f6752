import { useNavigation } from '@react-navigation/native';
import { newestFirst } from '@roundbrush/core/visits/order';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useMemo } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { useRowsOf } from '@/hooks/use-records';
import { NoteCard } from './note-card';

export function NotesTab({ clientId }: { clientId: string }) {
  const { navigate } = useNavigation();
  const rows = useRowsOf('technical-notes', 'clientId', clientId);
  const notes = useMemo(() => newestFirst(rows, 'date'), [rows]);
  return (
    <RecordList
      data={notes}
      render={(note) => <NoteCard note={note} latest={note === notes[0]} />}
      empty={
        <EmptyState
          icon={FlaskConical}
          title="No technical notes yet"
          text="Note the formula and what you did, and it is at hand next time."
        />
      }
      footer={
        <Button
          label="Add technical note"
          onPress={() => navigate('NoteEditor', { clientId })}
        />
      }
    />
  );
}
