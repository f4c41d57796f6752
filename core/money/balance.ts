import type { Appointment, Payment } from '../records/types';

type Charge = Pick<Appointment, 'id' | 'status' | 'totalCents'>;
type Receipt = Pick<Payment, 'appointmentId' | 'amountCents'>;

/** One client's visits and payments. */
export interface Ledger {
  visits: readonly Charge[];
  payments: readonly Receipt[];
}

export interface Bill {
  /** The payments recorded for this visit. */
  paidCents: number;
  /** The part of the total that the client's spare credit covers. */
  creditCents: number;
  dueCents: number;
}

const sum = <Item>(items: readonly Item[], amount: (item: Item) => number) =>
  items.reduce((total, item) => total + amount(item), 0);

export const chargedCents = (visits: Ledger['visits']) =>
  sum(visits, (visit) => (visit.status === 'done' ? visit.totalCents : 0));

export const receivedCents = (payments: Ledger['payments']) =>
  sum(payments, (payment) => payment.amountCents);

/** What the client owes. Below zero, it is their credit. */
export const balanceCents = ({ visits, payments }: Ledger) =>
  chargedCents(visits) - receivedCents(payments);

/** Cancelled and missed visits cost nothing. */
export const isPayable = ({ status }: Pick<Charge, 'status'>) =>
  status === 'scheduled' || status === 'done';

/** Reads a ledger once, and then gives the bill of any of its visits. */
export function billsOf({ visits, payments }: Ledger) {
  const paidByVisit = new Map<string | null, number>();
  for (const { appointmentId, amountCents } of payments) {
    const before = paidByVisit.get(appointmentId) ?? 0;
    paidByVisit.set(appointmentId, before + amountCents);
  }
  const paidFor = (visit: Charge) => paidByVisit.get(visit.id) ?? 0;

  // A done visit claims its whole total; one still to come, only its deposit.
  const claimOf = (visit: Charge) => {
    if (visit.status === 'done') return visit.totalCents;
    return isPayable(visit) ? Math.min(paidFor(visit), visit.totalCents) : 0;
  };
  const unclaimed = receivedCents(payments) - sum(visits, claimOf);

  return (visit: Charge): Bill => {
    const paidCents = paidFor(visit);
    const open = isPayable(visit)
      ? Math.max(0, visit.totalCents - paidCents)
      : 0;
    const spare = Math.max(0, unclaimed + claimOf(visit) - paidCents);
    const creditCents = Math.min(open, spare);
    return { paidCents, creditCents, dueCents: open - creditCents };
  };
}

/** The amount that a new payment starts from, with or without a visit. */
export function amountDueCents(ledger: Ledger, appointmentId: string | null) {
  const visit = ledger.visits.find(({ id }) => id === appointmentId);
  return visit
    ? billsOf(ledger)(visit).dueCents
    : Math.max(0, balanceCents(ledger));
}

/** The visit that a payment must be for, when just one done visit is unpaid. */
export function onlyUnpaidVisitId(ledger: Ledger) {
  const billOf = billsOf(ledger);
  const [first, second] = ledger.visits.filter(
    (visit) => visit.status === 'done' && billOf(visit).dueCents > 0,
  );
  return first && !second ? first.id : null;
}

/** The balance that would be left once this visit is done and paid for. */
export function otherBalanceCents(ledger: Ledger, visit: Charge) {
  const toCharge = visit.status === 'scheduled' ? visit.totalCents : 0;
  return balanceCents(ledger) + toCharge - billsOf(ledger)(visit).dueCents;
}
