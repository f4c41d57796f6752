import { zodResolver } from '@hookform/resolvers/zod';
import type { Appointment } from '@roundbrush/core/records/types';
import { takesTime } from '@roundbrush/core/travel/stops';
import type { Formula } from '@roundbrush/core/visits/formula';
import {
  noteForm,
  typedFormula,
  type TypedNote,
} from '@roundbrush/core/visits/note-form';
import { daySpan } from '@roundbrush/core/time/zone';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormat } from '../use-format';
import { useToday } from '../use-now';
import { useDiary, useProfile } from '../use-records';
import { useRecordEditor } from './use-record-editor';

export interface NoteTarget {
  clientId: string;
  /** The visit that a new note is about. Left out, it is today's, if any. */
  appointmentId?: string;
  /** The note to edit. */
  noteId?: string;
}

export function useNoteForm({
  clientId,
  appointmentId,
  noteId: id,
}: NoteTarget) {
  const diary = useDiary();
  const { dateOf } = useFormat();
  const { timeZone } = useProfile();
  const today = useToday();

  /** The day of the visit, unless that is still to come. */
  function dateFor(visit: Appointment | undefined) {
    const date = visit ? dateOf(visit.start) : today;
    return date < today ? date : today;
  }

  const [defaultValues] = useState((): TypedNote => {
    const note = diary.row('technical-notes', id);
    if (note) return { ...note, ...typedFormula(note) };
    const visit =
      diary.row('appointments', appointmentId) ??
      diary
        .visitsIn(daySpan(today, timeZone))
        .find((one) => one.clientId === clientId && takesTime(one));
    return {
      appointmentId: visit?.id ?? null,
      date: dateFor(visit),
      text: '',
      ...typedFormula(undefined),
    };
  });
  const form = useForm({ defaultValues, resolver: zodResolver(noteForm) });
  const { control, setFocus, subscribe, trigger } = form;
  const visitId = useWatch({ control, name: 'appointmentId' });

  // "Write a note, or fill in the formula" stands under the text, and must go
  // when any of the formula is typed.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ errors, type }) {
          if (type === 'change' && errors?.text) void trigger('text');
        },
      }),
    [subscribe, trigger],
  );

  const fill = (values: Partial<TypedNote>) =>
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });

  /** A date that was only proposed follows the visit; a chosen one stays. */
  function link(visit: Appointment | undefined) {
    const date = form.getValues('date');
    const proposed =
      !id && date === dateFor(diary.row('appointments', visitId));
    fill({
      appointmentId: visit?.id ?? null,
      date: proposed ? dateFor(visit) : date,
    });
  }

  return {
    control,
    setFocus,
    visitId,
    link,
    startFrom: (formula: Formula) => fill(typedFormula(formula)),
    ...useRecordEditor('technical-notes', form, { id, clientId }),
  };
}
