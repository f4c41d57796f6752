import type { TechnicalNote } from '../records/types';
import { newestFirst } from './order';

export type Formula = Pick<
  TechnicalNote,
  'product' | 'shade' | 'developerPct' | 'processingMin'
>;

export const hasFormula = (note: Formula) =>
  Boolean(note.product || note.shade) ||
  note.developerPct !== null ||
  note.processingMin !== null;

/** The newest note that holds a formula: a note on a cut does not hide it. */
export const lastFormula = (notes: readonly TechnicalNote[]) =>
  newestFirst(notes.filter(hasFormula), 'date')[0] ?? null;
