import type { Fields, NewFields } from '@roundbrush/core/records/tables';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { confirm, showNotice, showSaved } from '../feedback';
import { useDiscardGuard } from '../use-discard-guard';
import { create, newId, remove, update, useSave } from '../use-save';

const words = {
  payments: {
    name: 'Payment',
    loss: 'It will no longer count in the balance.',
  },
  'technical-notes': { name: 'Note', loss: 'This cannot be undone.' },
};

/** Saves or deletes a client's payment or note, and then leaves its form. */
export function useRecordEditor<
  T extends keyof typeof words,
  Typed extends FieldValues,
>(
  table: T,
  form: UseFormReturn<Typed, unknown, Omit<Fields<T>, 'clientId'>>,
  { id, clientId }: { id: string | undefined; clientId: string },
) {
  const save = useSave();
  const { isDirty, dirtyFields } = form.formState;
  const leave = useDiscardGuard(isDirty);
  const { name, loss } = words[table];
  // A second tap while the form slides away saves the same row, not another.
  const [newRowId] = useState(newId);

  const submit = form.handleSubmit(async (fields) => {
    // What another phone changed while the form was open is left alone.
    const edited = Object.entries(fields).filter(([key]) => key in dirtyFields);
    await save([
      id
        ? update(table, id, Object.fromEntries(edited) as Partial<NewFields<T>>)
        : create(table, { ...fields, clientId } as NewFields<T>, newRowId),
    ]);
    showSaved({ text: `${name} saved` });
    leave();
  });

  async function discard() {
    const sure = await confirm({
      title: `Delete this ${name.toLowerCase()}?`,
      text: loss,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!sure || !id) return;
    await save([remove(table, id)]);
    showNotice({ text: `${name} deleted` });
    leave();
  }

  return { submit, discard };
}
