import { references } from '@roundbrush/core/records/tables';
import type { Client } from '@roundbrush/core/records/types';
import { count } from '@roundbrush/core/text/format';
import { confirm, showNotice, showSaved } from '../feedback';
import { useDiary } from '../use-records';
import { remove, update, useSave } from '../use-save';
import { saveInSlices } from './in-slices';
import type { RunJob } from './use-job';

const clientRecords = references.filter(({ parent }) => parent === 'clients');

/**
 * Removes an import's clients, after a question. Those with a visit, payment,
 * note or photo stay. Resolves to whether it was undone.
 */
export function useUndoImport(run: RunJob) {
  const diary = useDiary();
  const save = useSave();

  const hasRecords = ({ id }: Client) =>
    clientRecords.some(
      ({ table, field }) => diary.rowsOf(table, field, id).length > 0,
    );
  // Asked again at each save, since a sync may bring a visit in the meantime.
  const undoFor = (client: Client) =>
    hasRecords(client)
      ? update('clients', client.id, { importId: null })
      : remove('clients', client.id);

  return async function undoImport(importId: string) {
    const clients = diary.rowsOf('clients', 'importId', importId);
    const staying = clients.filter(hasRecords).length;
    const leaving = count(clients.length - staying, 'client');
    if (staying === clients.length) {
      showNotice({
        text: 'Nothing to undo: these clients all have visits, payments, notes or photos by now.',
      });
      return false;
    }

    const kept = ` ${count(staying, 'client')} with visits, payments, notes or photos will stay.`;
    const sure = await confirm({
      title: 'Undo this import?',
      text: `This removes ${leaving}, with any details that you changed since.${staying > 0 ? kept : ''}`,
      confirmLabel: `Remove ${leaving}`,
      danger: true,
    });
    if (!sure) return false;

    await run((stage) =>
      saveInSlices(
        save,
        diary.rowsOf('clients', 'importId', importId),
        undoFor,
        stage('Removing clients'),
      ),
    );
    showSaved({ text: 'Import undone' });
    return true;
  };
}
