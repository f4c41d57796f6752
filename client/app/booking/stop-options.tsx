import type { Location } from '@roundbrush/core/places/location';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { AddressField } from '@/components/address/address-field';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { ListRow, SwitchRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { PartProps } from './part-props';

function AddressSheet(props: {
  location: Location;
  onUse: (location: Location) => void;
  onClose: () => void;
}) {
  const [location, setLocation] = useState(props.location);
  function use() {
    props.onUse(location);
    props.onClose();
  }
  return (
    <Sheet
      title="Address of this visit"
      onClose={props.onClose}
      footer={<Button label="Use this address" onPress={use} />}
    >
      <Text color="muted">The client’s own address stays as it is.</Text>
      <AddressField
        autoFocus
        selectTextOnFocus
        value={location}
        onChange={setLocation}
      />
    </Sheet>
  );
}

interface Props extends PartProps {
  /** The visit has taken place, and is only being corrected. */
  over: boolean;
  onAddPerson: () => void;
}

export function StopOptions({ form, plan, over, onAddPerson }: Props) {
  const [changing, setChanging] = useState(false);
  return (
    <>
      <RowsCard>
        <ListRow
          icon={MapPin}
          title="Address"
          detail={plan.location.address || 'None yet'}
          onPress={() => setChanging(true)}
        />
        {!over && (
          <ListRow
            icon={UserPlus}
            title="Add another person at this address"
            onPress={onAddPerson}
          />
        )}
        {!over && plan.followingCount === 0 && (
          <SwitchRow
            icon={Repeat}
            title="Repeat"
            value={!!form.draft.repeat}
            onChange={form.setRepeating}
          />
        )}
      </RowsCard>
      {changing && (
        <AddressSheet
          location={plan.location}
          onUse={(location) => form.change({ location })}
          onClose={() => setChanging(false)}
        />
      )}
    </>
  );
}
