import type { Flow } from '../navigation/flow';

export interface ImportParams {
  ImportClients: undefined;
  ExportClients: undefined;
}

export const importFlow: Flow<ImportParams> = { screens: {} };
