import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  amountDueCents,
  balanceCents,
  billsOf,
  isPayable,
  onlyUnpaidVisitId,
  otherBalanceCents,
} from './balance';

const visit = (id, status, totalCents) => ({ id, status, totalCents });
const paid = (appointmentId, amountCents) => ({ appointmentId, amountCents });

describe('the balance', () => {
  test('counts done visits only', () => {
    const visits = [
      visit('a', 'done', 4000),
      visit('b', 'scheduled', 9000),
      visit('c', 'cancelled', 9000),
      visit('d', 'no_show', 9000),
    ];
    expect(balanceCents({ visits, payments: [paid('a', 2500)] })).toBe(1500);
  });

  test('is negative when the client is in credit, and asks for nothing', () => {
    const ledger = {
      visits: [visit('a', 'done', 4000)],
      payments: [paid(null, 5000)],
    };
    expect(balanceCents(ledger)).toBe(-1000);
    expect(amountDueCents(ledger, null)).toBe(0);
  });
});

describe.each(['scheduled', 'done'])('a %s visit of 40.00', (status) => {
  test.each([
    ['nothing paid', [], [], 4000],
    ['25.00 paid', [], [paid('a', 2500)], 1500],
    ['too much paid', [], [paid('a', 4500)], 0],
    ['a payment for no visit', [], [paid(null, 1000)], 3000],
    ['an old debt', [visit('b', 'done', 3000)], [], 4000],
    [
      'an old debt settled apart',
      [visit('b', 'done', 3000)],
      [paid(null, 3000)],
      4000,
    ],
    [
      'another visit overpaid',
      [visit('b', 'done', 3000)],
      [paid('b', 3500)],
      3500,
    ],
    [
      'a deposit on another visit',
      [visit('b', 'scheduled', 3000)],
      [paid('b', 2000)],
      4000,
    ],
    [
      'a deposit on a cancelled visit',
      [visit('b', 'cancelled', 3000)],
      [paid('b', 2000)],
      2000,
    ],
  ])('with %s', (_, others, payments, due) => {
    const visits = [visit('a', status, 4000), ...others];
    expect(amountDueCents({ visits, payments }, 'a')).toBe(due);
  });
});

test.each(['scheduled', 'done', 'cancelled'])(
  'an old debt stands apart from a %s visit',
  (status) => {
    const visits = [visit('a', status, 4000), visit('b', 'done', 3000)];
    const ledger = { visits, payments: [paid('b', 1000)] };
    expect(otherBalanceCents(ledger, visits[0])).toBe(2000);
  },
);

test('a payment is tied to a visit only when there is no doubt', () => {
  const visits = [
    visit('a', 'done', 4000),
    visit('b', 'done', 3000),
    visit('c', 'scheduled', 3000),
  ];
  expect(onlyUnpaidVisitId({ visits, payments: [] })).toBeNull();
  expect(onlyUnpaidVisitId({ visits, payments: [paid('a', 4000)] })).toBe('b');
  expect(
    onlyUnpaidVisitId({ visits, payments: [paid(null, 7000)] }),
  ).toBeNull();
});

describe('in any ledger', () => {
  const statuses = fc.constantFrom('scheduled', 'done', 'cancelled', 'no_show');
  const ledgers = fc
    .array(fc.tuple(statuses, fc.nat(9000)), { minLength: 1, maxLength: 6 })
    .chain((rows) => {
      const visits = rows.map((row, index) => visit(`v${index}`, ...row));
      const payment = fc.record({
        appointmentId: fc.constantFrom(null, ...visits.map(({ id }) => id)),
        amountCents: fc.integer({ min: 1, max: 9000 }),
      });
      return fc
        .array(payment, { maxLength: 6 })
        .map((payments) => ({ visits, payments }));
    });
  const forEveryBill = (check) =>
    fc.assert(
      fc.property(ledgers, (ledger) => {
        const billOf = billsOf(ledger);
        ledger.visits.forEach((one) => check(billOf(one), one, ledger));
      }),
    );

  test('the parts of a bill add up to its total', () =>
    forEveryBill(({ paidCents, creditCents, dueCents }, one) => {
      const total = isPayable(one) ? one.totalCents : 0;
      expect(Math.min(creditCents, dueCents)).toBeGreaterThanOrEqual(0);
      expect(Math.min(paidCents, total) + creditCents + dueCents).toBe(total);
    }));

  test('paying what is due settles the visit, and a cent less does not', () =>
    forEveryBill(({ dueCents }, { id }, { visits, payments }) => {
      const dueAfter = (cents) =>
        amountDueCents(
          { visits, payments: [...payments, paid(id, cents)] },
          id,
        );
      expect(dueAfter(dueCents)).toBe(0);
      if (dueCents > 0) expect(dueAfter(dueCents - 1)).toBe(1);
    }));

  test('a done visit never asks for more than is owed, deposits aside', () =>
    forEveryBill(({ dueCents }, { status }, ledger) => {
      if (status !== 'done') return;
      const upcoming = ledger.visits.filter((v) => v.status === 'scheduled');
      const payments = ledger.payments.filter(({ appointmentId }) =>
        upcoming.every(({ id }) => id !== appointmentId),
      );
      expect(dueCents).toBeLessThanOrEqual(
        amountDueCents({ ...ledger, payments }, null),
      );
    }));

  test('marking a visit done leaves its amount as it was', () =>
    forEveryBill(({ dueCents }, one, ledger) => {
      if (one.status !== 'scheduled') return;
      const visits = ledger.visits.map((other) =>
        other === one ? { ...one, status: 'done' } : other,
      );
      expect(amountDueCents({ ...ledger, visits }, one.id)).toBe(dueCents);
    }));
});
