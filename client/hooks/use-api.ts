import { useStore } from './use-store';

export type { GeographyApi } from '@/services/api';

/** The geography calls, signed in. They reject with an `ApiError`. */
export const useApi = () => useStore().geography;
