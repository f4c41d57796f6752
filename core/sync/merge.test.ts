import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { validateFields } from '../records/validate';
import {
  copyOf,
  firstVersion,
  mergeCopy,
  mergeEdit,
  serverTime,
  versionsOf,
} from './merge';

const rowOf = (table, fields) =>
  firstVersion(validateFields(table, fields).value, 0);

const located = (address, lat) => ({
  address,
  lat,
  lng: lat,
  addressStatus: lat === null ? 'pending' : 'house',
});
const client = rowOf('clients', {
  firstName: 'Zoë',
  lastName: 'Quill',
  ...located('Old Road', 1),
});

/** An edit made on a phone that last saw `base`. */
const apply = (row, { fields, edited, arrived = 0 }, base = client) =>
  mergeEdit('clients', row, { fields, previous: base.fields, edited, arrived })
    .value;
const applyAll = (edits) =>
  edits.reduce((row, edit) => apply(row, edit).row, client);

const small = fc.integer({ min: 2, max: 5 });
const change = fc.oneof(
  small.map((n) => ({ phone: `${n}` })),
  small.map((n) => ({ tags: [`tag ${n}`] })),
  small.map((n) => ({ phone: `${n}`, preferences: `likes ${n}` })),
  fc.tuple(small, small).map(([n, lat]) => located(`${n} New Road`, lat)),
);
const edits = fc.uniqueArray(
  fc.record({ fields: change, edited: fc.integer({ min: 1, max: 1000 }) }),
  { selector: (edit) => edit.edited, minLength: 1 },
);

/** The row after each of several edits, each made in sight of the last. */
function history(list) {
  const rows = [client];
  for (const edit of list) rows.push(apply(rows.at(-1), edit, rows.at(-1)).row);
  return rows;
}

describe('mergeEdit', () => {
  test('in any order of arrival, each field ends with its newest edit', () => {
    fc.assert(
      fc.property(edits, (list) => {
        const byTime = [...list].sort((a, b) => a.edited - b.edited);
        expect(applyAll(list).fields).toEqual(
          Object.assign({ ...client.fields }, ...byTime.map((e) => e.fields)),
        );
      }),
      { numRuns: 500 },
    );
  });

  test('the outcome tells whether anything was lost, and on which side', () => {
    fc.assert(
      fc.property(edits, ([last, ...earlier]) => {
        const before = applyAll(earlier).fields;
        const { row, outcome } = apply(applyAll(earlier), last);
        const differs = (a, b) => (field) =>
          String(a[field]) !== String(b[field]);
        const sent = Object.keys(last.fields);
        const lost = sent.some(differs(last.fields, row.fields));
        const replaced = sent
          .filter(differs(client.fields, before))
          .some(differs(before, row.fields));
        expect(outcome).toBe(
          lost ? 'conflict' : replaced ? 'overrode' : 'stored',
        );
      }),
    );
  });

  test('an edit made in sight of the stored row is kept, whatever its clock', () => {
    fc.assert(
      fc.property(edits, (list) => {
        const rows = history(list);
        list.forEach((edit, i) => {
          expect(rows[i + 1].fields).toMatchObject(edit.fields);
          expect(rows[i + 1].updatedAt).toBeGreaterThanOrEqual(
            rows[i].updatedAt,
          );
        });
      }),
    );
  });

  test('a move beats coordinates found later for the old address', () => {
    const move = { fields: located('New Road', null), edited: 10 };
    const lookUp = { fields: located('Old Road', 2), edited: 20 };
    expect(applyAll([move, lookUp]).fields).toMatchObject(move.fields);
    expect(applyAll([lookUp, move]).fields).toMatchObject(move.fields);
  });

  test('a look-up does not make an older move the newer one', () => {
    const [, , found] = history([
      { fields: located('First Road', null), edited: 10 },
      { fields: located('First Road', 2), edited: 30 },
    ]);
    const move = { fields: located('Second Road', null), edited: 20 };
    expect(apply(found, move).row.fields).toMatchObject(move.fields);
  });

  test('an address sent alone drops the old coordinates', () => {
    const { row } = apply(client, {
      fields: { address: 'New Road' },
      edited: 1,
    });
    expect(row.fields).toMatchObject({
      lat: null,
      lng: null,
      addressStatus: null,
    });
  });

  const visit = rowOf('appointments', {
    clientId: '00000000-0000-4000-8000-000000000001',
    start: '2027-03-02T10:00:00Z',
    end: '2027-03-02T10:30:00Z',
    totalCents: 4000,
    address: '',
    status: 'scheduled',
  });
  const editVisit = (row, fields, edited, previous = visit.fields) =>
    mergeEdit('appointments', row, { fields, previous, edited, arrived: 0 });

  test("a visit's times and total move together, apart from its status", () => {
    const { start, services } = visit.fields;
    const longer = {
      start,
      end: '2027-03-02T12:00:00.000Z',
      services,
      totalCents: 9500,
    };
    const moved = {
      start: '2027-03-02T14:00:00.000Z',
      end: '2027-03-02T14:30:00.000Z',
      services,
      totalCents: 4000,
    };
    const first = editVisit(
      visit,
      { ...longer, status: 'cancelled' },
      10,
    ).value;
    expect(editVisit(first.row, moved, 20).value).toMatchObject({
      outcome: 'overrode',
      row: { fields: { ...moved, status: 'cancelled' } },
    });
  });

  test('previous values are compared as they would be stored', () => {
    const previous = { end: '2027-03-02T11:30:00+01:00' };
    const { value } = editVisit(
      visit,
      { end: '2027-03-02T11:00:00Z' },
      1,
      previous,
    );
    expect(value.outcome).toBe('stored');
  });

  test('an edit that would spoil the row is an error', () => {
    expect(editVisit(visit, { start: '2027-03-02T11:00:00Z' }, 1)).toEqual({
      ok: false,
      errors: { end: 'The end must come after the start' },
    });
  });
});

describe('mergeCopy', () => {
  const restored = fc
    .tuple(edits, fc.nat(), fc.array(fc.nat(), { minLength: 1 }))
    .map(([list, saved, held]) => {
      const rows = history(list);
      const picked = [saved, ...held].map((n) => n % rows.length);
      const [backup, ...copies] = picked.map((n) => rows[n]);
      return { backup, copies, newest: rows[Math.max(...picked)] };
    });
  const lostAt = 5000;
  const offer = (row, copies) =>
    copies
      .map((copy) => copyOf(copy.fields, copy.updatedAt, versionsOf(copy)))
      .reduce((sum, copy) => mergeCopy('clients', sum, copy, lostAt), row);

  test('the latest copy wins, in any order', () => {
    fc.assert(
      fc.property(restored, ({ backup, copies, newest }) => {
        expect(offer(backup, copies).fields).toEqual(newest.fields);
      }),
      { numRuns: 500 },
    );
  });

  test('an edit made between two restores undoes no other field', () => {
    fc.assert(
      fc.property(restored, ({ backup, copies, newest }) => {
        const fields = { accessNotes: 'Side door' };
        const { row } = apply(backup, { fields, edited: 9000, arrived: 9000 });
        expect(offer(backup, [row, ...copies]).fields).toEqual({
          ...newest.fields,
          ...fields,
        });
      }),
    );
  });

  test('an edit that arrived since the restore is kept beside it', () => {
    fc.assert(
      fc.property(
        restored,
        fc.nat(6000),
        ({ backup, copies, newest }, edited) => {
          const fields = { accessNotes: 'Side door' };
          const { row } = apply(backup, {
            fields,
            edited,
            arrived: lostAt + 1,
          });
          expect(offer(row, copies).fields).toEqual({
            ...newest.fields,
            ...fields,
          });
        },
      ),
    );
  });
});

describe('serverTime', () => {
  const now = 1_800_000_000_000;

  test("takes out the error of the sender's clock", () => {
    fc.assert(
      fc.property(fc.integer(), fc.nat(), (error, age) => {
        const found = serverTime(now + error - age, now + error, now);
        expect(Math.abs(found - (now - age))).toBeLessThanOrEqual(2000);
      }),
    );
  });

  test('leaves a right clock alone, and allows no future', () => {
    expect(serverTime(now - 9000, now - 300, now)).toBe(now - 9000);
    expect(serverTime(now + 9000, now, now)).toBe(now);
  });
});
