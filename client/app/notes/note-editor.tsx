import { formulaLine } from '@roundbrush/core/visits/formula';
import Copy from 'lucide-react-native/icons/copy';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Palette from 'lucide-react-native/icons/palette';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Controller } from 'react-hook-form';
import { Button, IconButton } from '@/components/button';
import { RowsCard } from '@/components/card';
import { FormField } from '@/components/form-field';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { DateField } from '@/components/pickers/picker-fields';
import { Screen } from '@/components/screen';
import { nextField } from '@/components/text-field';
import { Unit } from '@/components/unit';
import { useNoteForm } from '@/hooks/appointments/use-note-form';
import { useLastFormula } from '@/hooks/use-last-formula';
import { ClientLine } from '../appointments/client-line';
import { VisitField } from '../appointments/visit-field';
import type { ScreenProps } from '../navigation/flows';

export function NoteEditor({ route }: ScreenProps<'NoteEditor'>) {
  const { clientId, noteId } = route.params;
  const last = useLastFormula(clientId);
  const { control, setFocus, visitId, link, startFrom, submit, discard } =
    useNoteForm(route.params);

  return (
    <Screen
      kind="form"
      title={noteId ? 'Edit technical note' : 'New technical note'}
      gap={16}
      actions={
        !!noteId && (
          <IconButton
            icon={Trash2}
            label="Delete note"
            color="danger"
            onPress={discard}
          />
        )
      }
      footer={<Button label="Save note" onPress={submit} />}
    >
      <ClientLine clientId={clientId} />
      {last && !noteId && (
        <RowsCard>
          <ListRow
            title="Start from last formula"
            detail={formulaLine(last)}
            icon={Copy}
            end={null}
            onPress={() => startFrom(last)}
          />
        </RowsCard>
      )}
      <FormField
        control={control}
        name="product"
        label="Product"
        icon={FlaskConical}
        placeholder="Brand and range"
        {...nextField(() => setFocus('shade'))}
      />
      <FormField
        control={control}
        name="shade"
        label="Shade"
        icon={Palette}
        placeholder="One shade, or a mix"
        autoCorrect={false}
        {...nextField(() => setFocus('developerPct'))}
      />
      <Row gap={12} top>
        <FormField
          control={control}
          name="developerPct"
          label="Developer"
          aria-label="Developer, in percent"
          inputMode="decimal"
          grow
          end={<Unit>%</Unit>}
          {...nextField(() => setFocus('processingMin'))}
        />
        <FormField
          control={control}
          name="processingMin"
          label="Processing time"
          aria-label="Processing time, in minutes"
          inputMode="numeric"
          grow
          end={<Unit>min</Unit>}
          {...nextField(() => setFocus('text'))}
        />
      </Row>
      <FormField
        control={control}
        name="text"
        label="Note"
        placeholder="What you did, and how it came out"
        multiline
      />
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateField
            label="Date"
            value={value}
            onChange={onChange}
            error={error?.message}
          />
        )}
      />
      <VisitField clientId={clientId} value={visitId} onChange={link} />
    </Screen>
  );
}
