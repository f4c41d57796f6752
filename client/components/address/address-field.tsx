import { limits } from '@roundbrush/core/limits';
import { coordinatesText } from '@roundbrush/core/places/coordinates';
import {
  answeredLocation,
  type Location,
  type Place,
  placeLocation,
  pointOf,
  statusOf,
  typedLocation,
} from '@roundbrush/core/places/location';
import type { Point } from '@roundbrush/core/places/point';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState } from 'react';
import { useGeocode, useSuggestions } from '@/hooks/address/use-address-lookup';
import { Column } from '../layout';
import { TextField, type TextFieldProps } from '../text-field';
import { AddressStatusLine } from './address-status-line';
import { PlaceList } from './place-list';
import { SetByHand } from './set-by-hand';

interface Props extends Omit<TextFieldProps, 'label' | 'value' | 'onChange'> {
  label?: string;
  value: Location;
  onChange: (location: Location) => void;
  /** Starts with the ways to set the place by hand in view. */
  fixing?: boolean;
}

/** Lets the tap that took the focus land before anything under it moves. */
const SETTLE_MS = 350;

/** An address with suggestions, its state on the map, and ways to mend it. */
export function AddressField({
  label = 'Address',
  value,
  onChange,
  fixing: startFixing = false,
  ...input
}: Props) {
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);
  const [fixing, setFixing] = useState(startFixing);
  // A place just set by hand stays while its address is being written.
  const [pin, setPin] = useState<Point | null>(null);
  const status = statusOf(value);

  useEffect(() => {
    if (focused) return;
    const timer = setTimeout(() => setTyping(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [focused]);

  const unplaced = status !== null && pointOf(value) === null;
  const suggestions = useSuggestions(unplaced ? value.address : null);
  const candidates = useGeocode(
    unplaced && !typing ? value.address : null,
    (reply) => {
      const answered = answeredLocation(value.address, reply);
      if (answered.addressStatus !== status) onChange(answered);
    },
  );
  const places = status === 'ambiguous' ? candidates : suggestions;

  function type(text: string) {
    setTyping(true);
    if (!text) setPin(null);
    onChange(
      pin && text
        ? { address: text, ...pin, addressStatus: 'manual' }
        : typedLocation(text),
    );
  }

  function choosePlace(place: Place) {
    setTyping(false);
    setFixing(false);
    onChange(placeLocation(place));
  }

  function setPoint(point: Point) {
    setPin(point);
    setTyping(false);
    setFixing(false);
    const address = value.address?.trim() || coordinatesText(point);
    onChange({ address, ...point, addressStatus: 'manual' });
  }

  return (
    <Column gap={6}>
      <TextField
        label={label}
        icon={MapPin}
        placeholder="Number, street and town"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        maxLength={limits.addressChars}
        {...input}
        value={value.address ?? ''}
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {typing && unplaced ? (
        <PlaceList
          places={suggestions}
          onChoose={choosePlace}
          onHere={setPoint}
        />
      ) : (
        <>
          <AddressStatusLine
            location={value}
            onFix={fixing ? undefined : () => setFixing(true)}
          />
          {places.length > 0 && (
            <PlaceList places={places} onChoose={choosePlace} />
          )}
          {fixing && <SetByHand start={pointOf(value)} onPoint={setPoint} />}
        </>
      )}
    </Column>
  );
}
