import type { Entry } from '@roundbrush/core/contacts/entry';
import { checkContactCount } from '@roundbrush/core/contacts/file-error';
import { type ListedEntry, listOf } from '@roundbrush/core/contacts/listing';
import { previewOf, type PreviewRow } from '@roundbrush/core/contacts/preview';
import { clientOf } from '@roundbrush/core/contacts/problems';
import type { Source, Table } from '@roundbrush/core/contacts/source';
import { useState } from 'react';
import { addressBook } from '@/services/contacts';
import { pickContactFile } from '@/services/documents';
import { confirmByTouch } from '@/services/haptics';
import { useDiary, useProfile } from '../use-records';
import { create, newId, useSave } from '../use-save';
import { type OnProgress, runInSlices, saveInSlices } from './in-slices';
import { loadFormats } from './load-formats';
import type { RunJob, Stage } from './use-job';

export interface Ticking {
  name: 'ticking';
  contacts: ListedEntry[];
  limited: boolean;
  ticked: ReadonlySet<Entry>;
}

/** The contacts of one file, or those ticked on the phone. */
export interface Batch {
  title: string;
  table: Table | null;
  /** The step to go back to, so that no tick is lost. */
  ticking?: Ticking;
  entries: Entry[];
  /** The positions of new clients that the hairdresser unticked. */
  leftOut: ReadonlySet<number>;
}

export interface Preview extends Batch {
  rows: PreviewRow[];
}

export type ImportStep =
  | { name: 'start'; failure?: string; refused?: boolean }
  | Ticking
  | { name: 'columns'; title: string; table: Table; preview?: Preview }
  | { name: 'preview'; preview: Preview }
  | { name: 'done'; preview: Preview; importId: string };

export const rowsToAdd = ({ rows, leftOut }: Preview) =>
  rows.filter(({ verdict, index }) => verdict === 'new' && !leftOut.has(index));

/** Whether leaving would lose ticks or mends that are not saved yet. */
export function hasUnsavedWork(step: ImportStep) {
  if (step.name === 'ticking') return step.ticked.size > 0;
  if (step.name === 'start' || step.name === 'done') return false;
  return !!step.preview && (!!step.preview.ticking || hasMends(step.preview));
}

export const hasMends = ({ rows }: Preview) =>
  rows.some(({ verdict, mendedByHand }) => mendedByHand && verdict !== 'known');

/** Leads from a file or the phone's contacts, through a preview, to new clients. */
export function useImport(run: RunJob) {
  const diary = useDiary();
  const save = useSave();
  const { country } = useProfile();
  const [step, goTo] = useState<ImportStep>({ name: 'start' });

  async function review(batch: Batch, onProgress?: OnProgress) {
    const sorting = previewOf(batch.entries, diary.rows('clients'), country);
    const rows = await runInSlices(sorting, onProgress);
    goTo({ name: 'preview', preview: { ...batch, rows } });
  }

  async function readEntries(source: Source, stage: Stage) {
    const { entriesOf } = await loadFormats();
    return runInSlices(entriesOf(source, country), stage('Reading contacts'));
  }

  const reviewNew = (batch: Omit<Batch, 'leftOut'>, stage: Stage) =>
    review({ ...batch, leftOut: new Set() }, stage('Looking for duplicates'));

  async function reviewSource(title: string, source: Source, stage: Stage) {
    const entries = await readEntries(source, stage);
    const table = 'rows' in source ? source : null;
    await reviewNew({ title, table, entries }, stage);
  }

  /** What cannot be read leads back to the start, which names the cause. */
  const read = (job: (stage: Stage) => Promise<void>) =>
    run(job).catch(({ message }: Error) =>
      goTo({ name: 'start', failure: message }),
    );

  async function openFile(stage: Stage) {
    const file = await pickContactFile();
    if (!file) return;
    const onProgress = stage('Opening the file');
    const { openContactFile } = await loadFormats();
    const source = await runInSlices(openContactFile(file.bytes), onProgress);
    if ('rows' in source && source.layout.guessed) {
      goTo({ name: 'columns', title: file.name, table: source });
    } else {
      await reviewSource(file.name, source, stage);
    }
  }

  async function openAddressBook(stage: Stage) {
    const book = await addressBook?.readAll();
    if (!book || book === 'refused')
      return goTo({ name: 'start', refused: true });
    const listing = listOf(await readEntries(book, stage), country);
    const contacts = await runInSlices(listing, stage('Sorting by name'));
    goTo({
      name: 'ticking',
      contacts,
      limited: book.limited,
      ticked: new Set(),
    });
  }

  async function reviewTicked(ticking: Ticking, stage: Stage) {
    checkContactCount(ticking.ticked.size);
    const entries = ticking.contacts
      .map(({ client }) => client.entry)
      .filter((entry) => ticking.ticked.has(entry));
    await reviewNew(
      { title: 'Your phone', table: null, ticking, entries },
      stage,
    );
  }

  async function addClients(preview: Preview, stage: Stage) {
    const importId = newId();
    const add = ({ draft }: PreviewRow) =>
      create('clients', { ...clientOf(draft), importId });
    try {
      await saveInSlices(
        save,
        rowsToAdd(preview),
        add,
        stage('Saving clients'),
      );
    } catch (error) {
      // Those saved so far then show as already here, and a retry adds the rest.
      await review(afterSaving(preview));
      throw error;
    }
    confirmByTouch();
    goTo({ name: 'done', preview: afterSaving(preview), importId });
  }

  return {
    step,
    goTo,
    review,
    openSettings: addressBook?.openSettings,
    fromFile: () => read(openFile),
    fromPhone: addressBook && (() => read(openAddressBook)),
    withColumns: (title: string, table: Table) =>
      read((stage) => reviewSource(title, table, stage)),
    withTicked: (ticking: Ticking) =>
      run((stage) => reviewTicked(ticking, stage)),
    add: (preview: Preview) => run((stage) => addClients(preview, stage)),
  };
}

/** Once saved, a "separate" person is here like any other, and is not added again. */
const afterSaving = (preview: Preview): Preview => ({
  ...preview,
  entries: preview.entries.map((entry) =>
    entry.choice === 'separate' ? { ...entry, choice: 'keep' } : entry,
  ),
});
