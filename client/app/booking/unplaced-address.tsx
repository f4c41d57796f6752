import { type Location, statusOf } from '@roundbrush/core/places/location';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { FixAddressSheet } from '@/components/address/fix-address-sheet';
import { Callout } from '@/components/callout';
import { useChangeAddress } from '@/hooks/clients/use-change-address';
import type { PartProps } from './part-props';

/** Says when travel cannot be checked. A client's own address is mended for good. */
export function UnplacedAddress({
  form,
  plan,
  quiet,
}: PartProps & { quiet: boolean }) {
  const [fixing, setFixing] = useState(false);
  const changeAddress = useChangeAddress();
  const { location, addressSource } = plan;
  const status = statusOf(location);

  const fix = (fixed: Location) =>
    form.draft.location || !addressSource
      ? form.change({ location: fixed })
      : changeAddress(addressSource, fixed);

  return (
    <>
      {!plan.need.point && !quiet && (
        <Callout
          tone="warning"
          icon={MapPinOff}
          text={`Travel not checked: ${status === null ? 'no address' : status === 'pending' ? 'address not located yet' : 'address not on the map'}`}
          action={{
            label: status ? 'Fix address' : 'Add address',
            onPress: () => setFixing(true),
          }}
        />
      )}
      {fixing && (
        <FixAddressSheet
          location={location}
          onSave={fix}
          onClose={() => setFixing(false)}
        />
      )}
    </>
  );
}
