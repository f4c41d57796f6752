import type { Appointment } from '@roundbrush/core/records/types';
import { newestFirst } from '@roundbrush/core/visits/order';
import { View } from 'react-native';
import { Row } from '@/components/layout';
import { Section } from '@/components/section';
import { useRowsOf } from '@/hooks/use-records';
import { PhotoTile } from '../gallery/photo-tile';
import { useViewer } from '../gallery/use-viewer';
import { NoteCard } from '../notes/note-card';
import { styles } from './appointment-detail-styles';

/** The notes and photos made at a visit. */
export function VisitRecords({ visit }: { visit: Appointment }) {
  const notes = useRowsOf('technical-notes', 'appointmentId', visit.id);
  const photos = newestFirst(
    useRowsOf('gallery-photos', 'appointmentId', visit.id),
    'takenAt',
  );
  const { open, viewer } = useViewer(photos);
  return (
    <>
      {notes.length > 0 && (
        <Section title="Technical notes">
          {newestFirst(notes, 'date').map((note) => (
            <NoteCard key={note.id} note={note} />
          ))}
        </Section>
      )}
      {photos.length > 0 && (
        <Section title="Photos">
          <Row gap={0} wrap style={styles.photos}>
            {photos.map((photo) => (
              <View key={photo.id} style={styles.photo}>
                <PhotoTile photo={photo} onPress={() => open(photo)} />
              </View>
            ))}
          </Row>
        </Section>
      )}
      {viewer}
    </>
  );
}
