import { useMemo } from 'react';
import { useRowsOf } from './use-records';

/** A client's visits and payments, from which every amount owed follows. */
export function useLedger(clientId: string) {
  const visits = useRowsOf('appointments', 'clientId', clientId);
  const payments = useRowsOf('payments', 'clientId', clientId);
  return useMemo(() => ({ visits, payments }), [visits, payments]);
}
