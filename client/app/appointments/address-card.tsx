import {
  hasAddress,
  sameAddress,
} from '@roundbrush/core/clients/carry-address';
import { statusOf } from '@roundbrush/core/places/location';
import type { Appointment, Client } from '@roundbrush/core/records/types';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { AddressStatusLine } from '@/components/address/address-status-line';
import { FixAddressSheet } from '@/components/address/fix-address-sheet';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Fact } from '@/components/fact';
import { useChangeAddress } from '@/hooks/clients/use-change-address';

/** Where to go, and how to get in. */
export function AddressCard({
  visit,
  client,
}: {
  visit: Appointment;
  client: Client;
}) {
  const changeAddress = useChangeAddress();
  const [fixing, setFixing] = useState(false);
  const fix = () => setFixing(true);
  const status = statusOf(visit);
  const away = hasAddress(client) && !sameAddress(visit, client);
  return (
    <Card>
      {status ? (
        <Fact
          icon={MapPin}
          label="Address"
          text={visit.address || 'Set by hand'}
        />
      ) : (
        <Callout
          tone="warning"
          text="No address"
          action={{ label: 'Fix address', onPress: fix }}
        />
      )}
      {status && status !== 'house' && status !== 'manual' && (
        <AddressStatusLine location={visit} onFix={fix} />
      )}
      {client.accessNotes ? (
        <Fact
          icon={KeyRound}
          label={away ? 'Access notes, for their home address' : 'Access notes'}
          text={client.accessNotes}
        />
      ) : null}
      {fixing && (
        <FixAddressSheet
          location={visit}
          onSave={(location) => changeAddress(visit, location)}
          onClose={() => setFixing(false)}
        />
      )}
    </Card>
  );
}
