import type { Flow } from '../navigation/flow';

export const addressesFlow: Flow<object> = { screens: {} };
