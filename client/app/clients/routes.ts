import { useCatalogueKeeper } from '@/hooks/clients/use-catalogue';
import type { Flow } from '../navigation/flow';
import { ClientDetail } from './client-detail';
import { ClientForm } from './client-form';
import { ClientList } from './client-list';
import type { DetailTab } from './detail/detail-tabs';
import { MergeClients } from './merge-clients';

export interface ClientsParams {
  Clients: undefined;
  /** A new client may start from what was `typed` in a search. */
  ClientForm: { clientId?: string; typed?: string } | undefined;
  ClientDetail: { clientId: string; tab?: DetailTab };
  MergeClients: { clientId: string };
}

function CatalogueKeeper() {
  useCatalogueKeeper();
  return null;
}

export const clientsFlow: Flow<ClientsParams> = {
  screens: {
    Clients: () => ClientList,
    ClientForm: () => ClientForm,
    ClientDetail: () => ClientDetail,
    MergeClients: () => MergeClients,
  },
  Background: CatalogueKeeper,
};
