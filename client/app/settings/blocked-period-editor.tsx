import { spanOf } from '@roundbrush/core/booking/ranges';
import {
  draftOfSpan,
  spanOfDraft,
  wholeDay,
} from '@roundbrush/core/business/blocked-period';
import { toIso } from '@roundbrush/core/time/calendar';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { SwitchRow } from '@/components/list-row';
import { DateField, TimeField } from '@/components/pickers/picker-fields';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { showSaved } from '@/hooks/feedback';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useToday } from '@/hooks/use-now';
import { useProfile, useRow } from '@/hooks/use-records';
import { create, type Edit, remove, update, useSave } from '@/hooks/use-save';
import type { ScreenProps } from '../navigation/flows';
import { VisitsHit } from './visits-hit';

export function BlockedPeriodEditor({
  navigation,
  route,
}: ScreenProps<'BlockedPeriodEditor'>) {
  const { timeZone } = useProfile();
  const today = useToday();
  const save = useSave();
  const period = useRow('blocked-periods', route.params?.periodId);
  const [opened] = useState(() => ({
    reason: period?.reason ?? '',
    ...(period
      ? draftOfSpan(spanOf(period), timeZone)
      : wholeDay(route.params?.date ?? today)),
  }));
  const [draft, setDraft] = useState(opened);
  const unsaved = draft !== opened;
  const leave = useDiscardGuard(unsaved);

  const change = (part: Partial<typeof draft>) =>
    setDraft({ ...draft, ...part });
  const span = spanOfDraft(draft, timeZone);
  const error =
    span.end <= span.start ? 'The end must come after the start' : undefined;
  const fields = {
    start: toIso(span.start),
    end: toIso(span.end),
    reason: draft.reason.trim() || null,
  };

  async function finish(edit: Edit, text: string) {
    await save([edit]);
    showSaved({ text });
    leave();
  }

  const submit = () =>
    finish(
      period
        ? update('blocked-periods', period.id, fields)
        : create('blocked-periods', fields),
      'Time blocked',
    );
  const openVisit = (appointmentId: string) =>
    navigation.navigate('AppointmentDetail', { appointmentId });

  return (
    <Screen
      kind="form"
      title={period ? 'Blocked period' : 'Block time'}
      gap={16}
      footer={
        <Button label="Save period" disabled={!!error} onPress={submit} />
      }
    >
      <TextField
        label="Reason"
        icon={Tag}
        placeholder="Holiday, training, dentist"
        maxLength={200}
        value={draft.reason}
        onChangeText={(reason) => change({ reason })}
      />
      <RowsCard>
        <SwitchRow
          title="All day"
          value={draft.allDay}
          onChange={(allDay) => change({ allDay })}
        />
      </RowsCard>
      <DateField
        label="First day"
        value={draft.firstDate}
        onChange={(firstDate) =>
          change({
            firstDate,
            lastDate: firstDate > draft.lastDate ? firstDate : draft.lastDate,
          })
        }
      />
      {!draft.allDay && (
        <TimeField
          label="From"
          value={draft.startMin}
          onChange={(startMin) => change({ startMin })}
        />
      )}
      <DateField
        label="Last day"
        value={draft.lastDate}
        error={draft.allDay ? error : undefined}
        onChange={(lastDate) => change({ lastDate })}
      />
      {!draft.allDay && (
        <TimeField
          label="Until"
          value={draft.endMin}
          error={error}
          onChange={(endMin) => change({ endMin })}
        />
      )}
      {!error && (
        <VisitsHit
          span={span}
          onOpen={period && !unsaved ? openVisit : undefined}
        />
      )}
      {period && (
        <Button
          label="Delete period"
          icon={Trash}
          kind="plain"
          color="danger"
          onPress={() =>
            finish(
              remove('blocked-periods', period.id),
              'The time is free again',
            )
          }
        />
      )}
    </Screen>
  );
}
