import { zodResolver } from '@hookform/resolvers/zod';
import {
  clientForm,
  editedFields,
  type FormFields,
  storedClient,
  type TypedClient,
} from '@roundbrush/core/clients/form';
import { fullName } from '@roundbrush/core/clients/name';
import { numbersOf } from '@roundbrush/core/clients/numbers';
import { readPhone } from '@roundbrush/core/contacts/phone';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { showSaved } from '../feedback';
import { useAction } from '../use-action';
import { useDiary, useProfile } from '../use-records';
import { create, newId, update, useSave } from '../use-save';
import { useCarryAddress } from './use-change-address';

interface Options {
  /** Left out for a new client. */
  clientId?: string;
  start: () => TypedClient;
  onSaved: (clientId: string) => void;
}

/** The state of a client form, and the one save that ends it. */
export function useClientForm({ clientId, start, onSaved }: Options) {
  const diary = useDiary();
  const save = useSave();
  const carry = useCarryAddress();
  const { country } = useProfile();
  const [id] = useState(() => clientId ?? newId());
  const [opened] = useState(start);
  const finished = useRef(false);
  const form = useForm<TypedClient>({
    defaultValues: opened,
    resolver: zodResolver(clientForm(country)),
  });

  async function add(fields: FormFields) {
    await save([create('clients', fields, id)]);
    return fields;
  }

  async function change(fields: FormFields) {
    const current = diary.row('clients', id);
    if (!current)
      throw new Error('This client was deleted or merged on another device');
    const edited = editedFields(storedClient(opened, country), fields, current);
    await save([update('clients', id, edited)]);
    if ('address' in edited) await carry([id], { from: current, to: fields });
    return edited;
  }

  async function store(typed: TypedClient) {
    if (finished.current) return;
    const fields = storedClient(typed, country);
    const written = await (clientId ? change(fields) : add(fields));
    finished.current = true;
    // A number typed just before saving has not been queried in the form yet.
    const doubt = numbersOf(written)
      .map((number) => readPhone(number, country).doubt)
      .find(Boolean);
    showSaved({
      text: `${fullName(fields)} saved${doubt ? `. ${doubt}.` : ''}`,
    });
    onSaved(id);
  }

  const { run: submit, busy } = useAction(() => form.handleSubmit(store)());
  return { id, form, submit, busy };
}
