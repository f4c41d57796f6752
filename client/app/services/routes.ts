import type { Flow } from '../navigation/flow';
import { ServiceEditor } from './service-editor';
import { ServiceList } from './service-list';

export interface ServicesParams {
  Services: undefined;
  /** A new service may start from a name and a duration. */
  ServiceEditor:
    { serviceId?: string; name?: string; durationMin?: number } | undefined;
}

export const servicesFlow: Flow<ServicesParams> = {
  screens: { Services: () => ServiceList, ServiceEditor: () => ServiceEditor },
};
