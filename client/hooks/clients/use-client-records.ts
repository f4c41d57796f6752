import { count } from '@roundbrush/core/text/format';
import { useRowsOf } from '../use-records';

/** What hangs on a client, and goes or moves with them. */
export function useClientRecords(clientId: string) {
  const visits = useRowsOf('appointments', 'clientId', clientId);
  const payments = useRowsOf('payments', 'clientId', clientId);
  const kinds = {
    visit: visits,
    payment: payments,
    'technical note': useRowsOf('technical-notes', 'clientId', clientId),
    photo: useRowsOf('gallery-photos', 'clientId', clientId),
  };
  /** "3 visits, 1 payment and 2 photos". Empty if there is nothing. */
  const inWords = Object.entries(kinds)
    .filter(([, rows]) => rows.length > 0)
    .map(([kind, rows]) => count(rows.length, kind))
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
  return { visits, payments, inWords };
}
