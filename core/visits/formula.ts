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

/** The figures of a formula that are filled in, each with its name. */
export const formulaFigures = ({
  shade,
  developerPct,
  processingMin,
}: Formula) =>
  [
    { label: 'Shade', value: shade ?? '' },
    {
      label: 'Developer',
      value: developerPct === null ? '' : `${developerPct}%`,
    },
    {
      label: 'Time',
      value: processingMin === null ? '' : `${processingMin} min`,
    },
  ].filter(({ value }) => value);

/** "Permanent cream · 6.1 · 6% · 35 min" */
export const formulaLine = (formula: Formula) =>
  [formula.product, ...formulaFigures(formula).map(({ value }) => value)]
    .filter(Boolean)
    .join(' · ');
