import { tableNames } from '@roundbrush/core/records/tables';
import { offerFile } from '@/services/files';
import { useDiary } from './use-records';
import { useStore } from './use-store';

/** Offers every record as one JSON file. Rejects with a message fit to show. */
export function useExportData() {
  const diary = useDiary();
  const { state } = useStore();

  return async function exportData() {
    const { account, sync } = state.getState();
    if (!sync.complete) {
      throw new Error(
        'Your diary is still being fetched. Export it once that is done.',
      );
    }
    const exportedAt = new Date().toISOString();
    const tables = Object.fromEntries(
      tableNames.map((table) => [table, diary.rows(table)]),
    );
    await offerFile({
      name: `roundbrush-${exportedAt.slice(0, 10)}.json`,
      mimeType: 'application/json',
      text: JSON.stringify({ exportedAt, user: account.user, tables }),
    });
  };
}
