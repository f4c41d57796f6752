import type { Flow } from '../navigation/flow';

export interface ClientsParams {
  Clients: undefined;
  ClientForm: { clientId?: string } | undefined;
  ClientDetail: {
    clientId: string;
    tab?: 'info' | 'history' | 'payments' | 'notes' | 'gallery';
  };
}

export const clientsFlow: Flow<ClientsParams> = { screens: {} };
