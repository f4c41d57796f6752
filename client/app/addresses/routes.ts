import { useAddressKeeper } from '@/hooks/addresses/use-address-keeper';
import type { Flow } from '../navigation/flow';

function AddressKeeper() {
  useAddressKeeper();
  return null;
}

export const addressesFlow: Flow<object> = {
  screens: {},
  Background: AddressKeeper,
};
