import { expect, test } from 'vitest';
import { lastFormula } from './formula';

const note = (id, date, createdAt, shade) => ({
  id,
  date,
  createdAt,
  shade,
  product: null,
  developerPct: null,
  processingMin: null,
});

test('the last formula goes by date, then by entry, and skips plain notes', () => {
  const notes = [
    note('first try', '2027-01-12', '2027-01-12T10:00:00.000Z', '6.0'),
    note('toner', '2027-01-12', '2027-01-12T11:00:00.000Z', '6.1'),
    note('from the old book', '2026-03-02', '2027-02-01T09:00:00.000Z', '5.0'),
    note('cut only', '2027-02-09', '2027-02-09T09:00:00.000Z', null),
  ];
  expect(lastFormula(notes).id).toBe('toner');
  expect(lastFormula(notes.slice(3))).toBeNull();
});
