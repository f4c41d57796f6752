import { lastFormula } from '@roundbrush/core/visits/formula';
import { useMemo } from 'react';
import { useRowsOf } from './use-records';

export function useLastFormula(clientId: string) {
  const notes = useRowsOf('technical-notes', 'clientId', clientId);
  return useMemo(() => lastFormula(notes), [notes]);
}
