import {
  homeFields,
  homeOf,
  type Location,
} from '@roundbrush/core/places/location';
import type { Stop } from '@roundbrush/core/travel/stops';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { FixAddressSheet } from '@/components/address/fix-address-sheet';
import { Button } from '@/components/button';
import { useChangeAddress } from '@/hooks/clients/use-change-address';
import { showSaved } from '@/hooks/feedback';
import { useProfile } from '@/hooks/use-records';
import { update, useSave } from '@/hooks/use-save';

/** Mends the address of a stop, or of the home base if `stop` is null. */
export function FixAddress({ stop }: { stop: Stop | null }) {
  const profile = useProfile();
  const save = useSave();
  const changeAddress = useChangeAddress();
  const visit = stop?.visits[0];
  // A sync can put another stop in this row, and the sheet must not follow it.
  const { id } = visit ?? profile;
  const [openFor, setOpenFor] = useState<string>();

  async function saveAddress(location: Location) {
    if (visit) return changeAddress(visit, location);
    await save([update('business-profiles', profile.id, homeFields(location))]);
    showSaved({ text: 'Home base saved' });
  }

  return (
    <>
      <Button
        kind="plain"
        small
        color="warning"
        icon={MapPinOff}
        label={visit ? 'Fix address' : 'Fix address of home'}
        onPress={() => setOpenFor(id)}
      />
      {openFor === id && (
        <FixAddressSheet
          location={visit ?? homeOf(profile)}
          onSave={saveAddress}
          onClose={() => setOpenFor(undefined)}
        />
      )}
    </>
  );
}
