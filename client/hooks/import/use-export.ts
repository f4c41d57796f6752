import { fileInOrder } from '@roundbrush/core/contacts/listing';
import { offerFile } from '@/services/files';
import { useFormat } from '../use-format';
import { useDiary, useProfile } from '../use-records';
import { runInSlices } from './in-slices';
import { loadFormats } from './load-formats';
import { useJob } from './use-job';

export type ExportKind = 'vcf' | 'csv';

const mimeTypes = { vcf: 'text/x-vcard', csv: 'text/csv' };

export function useExport() {
  const diary = useDiary();
  const { country } = useProfile();
  const format = useFormat();
  const { progress, run } = useJob();

  async function exportAs(kind: ExportKind) {
    const text = await run(async (stage) => {
      const filing = fileInOrder(diary.rows('clients'), country);
      const filed = await runInSlices(filing, stage('Sorting by name'));
      const { exportCsv, exportVCard } = await loadFormats();
      const write = kind === 'csv' ? exportCsv : exportVCard;
      const writing = write(filed.map(({ client }) => client));
      return runInSlices(writing, stage('Writing the file'));
    });
    const name = `roundbrush-clients-${format.dateOf(Date.now())}.${kind}`;
    await offerFile({ name, mimeType: mimeTypes[kind], text });
  }

  return { progress, exportAs };
}
