import type { Flow } from '../navigation/flow';
import { ExportClients } from './export-clients';
import { ImportClients } from './import-clients';

export interface ImportParams {
  ImportClients: undefined;
  ExportClients: undefined;
}

export const importFlow: Flow<ImportParams> = {
  screens: {
    ImportClients: () => ImportClients,
    ExportClients: () => ExportClients,
  },
};
