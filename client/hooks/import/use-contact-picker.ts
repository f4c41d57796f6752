import type { ContactDraft } from '@roundbrush/core/contacts/draft';
import { type ListedEntry, listOf } from '@roundbrush/core/contacts/listing';
import type { Source } from '@roundbrush/core/contacts/source';
import { useEffect, useRef, useState } from 'react';
import { addressBook } from '@/services/contacts';
import type { AddressBook } from '@/services/contacts-types';
import { pickContactFile } from '@/services/documents';
import { useProfile } from '../use-records';
import { runInSlices } from './in-slices';
import { loadFormats } from './load-formats';

interface Outcome {
  refused?: boolean;
  failure?: string;
  /** Several contacts, of which one is to be chosen. */
  choices?: ListedEntry[];
}

const DOUBLE_TAP_MS = 1000;

async function fromPhone(book: AddressBook) {
  try {
    const picked = await book.pickOne();
    return picked && picked !== 'refused' ? { contacts: [picked] } : picked;
  } catch {
    // A picker that once failed to answer never opens again, so list them here.
    return book.readAll();
  }
}

async function fromFile(): Promise<Source | null> {
  const file = await pickContactFile();
  return file && runInSlices((await loadFormats()).openContactFile(file.bytes));
}

/** Gets one person's details from the phone's contacts or, in a browser, a file. */
export function useContactPicker(onDraft: (draft: ContactDraft) => void) {
  const { country } = useProfile();
  const [outcome, setOutcome] = useState<Outcome>({});
  const waitingSince = useRef(-Infinity);
  // The answer may come long after the tap, to a form that has changed since.
  const deliver = useRef(onDraft);
  useEffect(() => {
    deliver.current = onDraft;
  });

  async function ask(): Promise<Outcome> {
    const source = await (addressBook ? fromPhone(addressBook) : fromFile());
    if (!source) return {};
    if (source === 'refused') return { refused: true };

    const { entriesOf } = await loadFormats();
    const entries = await runInSlices(entriesOf(source, country));
    const [only, another] = entries;
    if (!only || another || 'limited' in source) {
      return { choices: await runInSlices(listOf(entries, country)) };
    }
    deliver.current(only.draft);
    return {};
  }

  /** Returns at once, so that no button waits on a picker that never answers. */
  function pick() {
    if (performance.now() - waitingSince.current < DOUBLE_TAP_MS) return;
    waitingSince.current = performance.now();
    setOutcome({});
    void ask()
      .catch(({ message }: Error) => ({ failure: message }))
      .then((answer) => {
        waitingSince.current = -Infinity;
        setOutcome(answer);
      });
  }

  return {
    ...outcome,
    pick,
    dismiss: () => setOutcome({}),
    readsPhone: addressBook !== null,
    openSettings: addressBook?.openSettings,
  };
}
