import { type Location, locationOf } from '@roundbrush/core/places/location';
import { useState } from 'react';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { AddressField } from './address-field';

interface Props {
  location: Location;
  /** The sheet closes once this has resolved. */
  onSave: (location: Location) => unknown;
  onClose: () => void;
}

/** "Fix address" from anywhere, without opening a whole form. */
export function FixAddressSheet({ location, onSave, onClose }: Props) {
  const [value, setValue] = useState(locationOf(location));
  async function save() {
    await onSave(value);
    onClose();
  }
  return (
    <Sheet
      title="Fix address"
      onClose={onClose}
      footer={<Button label="Save address" onPress={save} />}
    >
      <AddressField fixing value={value} onChange={setValue} />
    </Sheet>
  );
}
