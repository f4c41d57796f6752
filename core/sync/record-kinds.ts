import type { TableName } from '../records/tables';

/** What the hairdresser calls a row of each table. */
export const recordKinds: Record<TableName, string> = {
  'business-profiles': 'business profile',
  'working-hours': 'working day',
  'blocked-periods': 'blocked period',
  services: 'service',
  clients: 'client',
  appointments: 'visit',
  'travel-legs': 'drive',
  payments: 'payment',
  'technical-notes': 'technical note',
  'gallery-photos': 'photo',
};

/** Legs are worked out from the visits, so their fate is never announced. */
export const isDerived = (table: TableName) => table === 'travel-legs';
