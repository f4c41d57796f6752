import { readCoordinates } from '@roundbrush/core/places/coordinates';
import type { Point } from '@roundbrush/core/places/point';
import Link from 'lucide-react-native/icons/link';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { currentPosition } from '@/hooks/address/use-address-lookup';
import { Button } from '../button';
import { Card } from '../card';
import { Text } from '../text';
import { TextField } from '../text-field';
import { DropPin } from './drop-pin';

export interface SetByHandProps {
  /** Where the address is thought to be so far. */
  start: Point | null;
  onPoint: (point: Point) => void;
}

export function SetByHand({ start, onPoint }: SetByHandProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function apply(pasted: string) {
    const read = readCoordinates(pasted);
    if ('error' in read) setError(read.error);
    else onPoint(read);
  }

  return (
    <Card>
      <Text>Retype the address, or set its place by hand.</Text>
      <Button
        label="I am here now"
        icon={LocateFixed}
        kind="tinted"
        small
        onPress={async () => onPoint(await currentPosition())}
      />
      <DropPin start={start} onPoint={onPoint} />
      <TextField
        label="Coordinates or map link"
        icon={Link}
        placeholder="Paste here"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={(next) => {
          setText(next);
          setError(undefined);
          // A paste arrives whole, and needs no further tap.
          if (next.length > 5 && Math.abs(next.length - text.length) !== 1) {
            apply(next);
          }
        }}
        onBlur={() => text && apply(text)}
        onSubmitEditing={() => apply(text)}
        end={
          text ? (
            <Button
              label="Use"
              kind="plain"
              small
              onPress={() => apply(text)}
            />
          ) : null
        }
      />
    </Card>
  );
}
