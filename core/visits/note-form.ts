import { z } from 'zod';
import { technicalNoteFields } from '../records/schemas';
import { type Formula, hasFormula } from './formula';

const { shape } = technicalNoteFields;

const typedText = z
  .string()
  .trim()
  .transform((typed): string | null | undefined => typed || null);

/** Reads a number with a decimal point or comma, and its unit if that is typed. */
const typedNumber = (unit: RegExp, message: string) =>
  z
    .string()
    .max(40, message)
    .transform((typed, context): number | null | undefined => {
      const text = typed.normalize('NFKC').trim();
      if (!text) return null;
      const digits = text.replace(unit, '').trim().replace(',', '.');
      if (/^(\d+\.?\d*|\.\d+)$/.test(digits)) return Number(digits);
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });

/** From the editor's fields, as typed, to the fields of a note. */
export const noteForm = z
  .object({
    date: shape.date,
    appointmentId: shape.appointmentId,
    text: shape.text.trim(),
    product: typedText.pipe(shape.product),
    shade: typedText.pipe(shape.shade),
    developerPct: typedNumber(
      /%$/,
      'Enter a percentage, like 1.9 (20 vol is 6)',
    ).pipe(shape.developerPct),
    processingMin: typedNumber(
      /(m|mn|mins?|minute[sn]?|['’′])\.?$/i,
      'Enter the minutes, like 35',
    ).pipe(shape.processingMin),
  })
  .refine((note) => note.text !== '' || hasFormula(note), {
    path: ['text'],
    message: 'Write a note, or fill in the formula',
  });

export type TypedNote = z.input<typeof noteForm>;

/** A formula as the editor's fields show it. */
export const typedFormula = (formula: Formula | undefined) => ({
  product: formula?.product ?? '',
  shade: formula?.shade ?? '',
  developerPct: String(formula?.developerPct ?? ''),
  processingMin: String(formula?.processingMin ?? ''),
});
