import { useNavigation } from '@react-navigation/native';
import type { TechnicalNote } from '@roundbrush/core/records/types';
import { formulaFigures } from '@roundbrush/core/visits/formula';
import { serviceNames } from '@roundbrush/core/visits/service-names';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { useRow } from '@/hooks/use-records';
import { useStyles } from './note-card-styles';

export function NoteCard({
  note,
  latest,
}: {
  note: TechnicalNote;
  latest?: boolean;
}) {
  const styles = useStyles();
  const format = useFormat();
  const { navigate } = useNavigation();
  const visit = useRow('appointments', note.appointmentId);
  const about = [visit && serviceNames(visit), note.product].filter(Boolean);
  const figures = formulaFigures(note);
  const { clientId, id: noteId } = note;
  return (
    <Card
      testID="technical-note"
      onPress={() => navigate('NoteEditor', { clientId, noteId })}
    >
      <Row>
        <Column grow gap={2}>
          <Text variant="heading">{format.longDate(note.date)}</Text>
          {about.length > 0 && (
            <Text variant="caption">{about.join(' · ')}</Text>
          )}
        </Column>
        {latest && <Badge label="Latest" tone="accent" />}
      </Row>
      {figures.length > 0 && (
        <Row gap={6} wrap style={styles.figures}>
          {figures.map(({ label, value }) => (
            <Column key={label} gap={2} style={styles.figure}>
              <Text variant="caption">{label}</Text>
              <Text variant="heading">{value}</Text>
            </Column>
          ))}
        </Row>
      )}
      {note.text ? <Text>{note.text}</Text> : null}
    </Card>
  );
}
