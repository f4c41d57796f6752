import {
  hasAddress,
  sameAddress,
} from '@roundbrush/core/clients/carry-address';
import { joinedNotes, type TypedClient } from '@roundbrush/core/clients/form';
import { fullName } from '@roundbrush/core/clients/name';
import { locationOf } from '@roundbrush/core/places/location';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useFormContext, useWatch } from 'react-hook-form';
import { Callout } from '@/components/callout';
import { contactLine } from '@/components/client-row';
import { useMatches } from '@/hooks/clients/use-catalogue';
import { useProfile } from '@/hooks/use-records';

/** What can be done with a client who is in the file already. */
export interface KnownClientAction {
  label: string;
  onPress: (clientId: string) => void;
}

function useTypedMatches(ownId: string) {
  const { control } = useFormContext<TypedClient>();
  const [firstName, lastName, phone, otherPhones, email, location] = useWatch({
    control,
    name: [
      'firstName',
      'lastName',
      'phone',
      'otherPhones',
      'email',
      'location',
    ],
  });
  const { address } = location;
  const person = { firstName, lastName, phone, otherPhones, email, address };
  return { matches: useMatches(person, ownId), location };
}

export function DuplicateNote(props: {
  ownId: string;
  action: KnownClientAction;
}) {
  const { country } = useProfile();
  const [match] = useTypedMatches(props.ownId).matches;
  if (!match || match.likeness === 'household') return null;
  const { person } = match;
  const { label, onPress } = props.action;
  return (
    <Callout
      tone="warning"
      icon={UserCheck}
      title={
        match.likeness === 'same'
          ? `${fullName(person)} is already a client`
          : `Is this your client ${fullName(person)}?`
      }
      text={contactLine(person, country)}
      action={{ label, onPress: () => onPress(person.id) }}
    />
  );
}

/** Families share numbers, so a known number offers that household's address. */
export function HouseholdNote({ ownId }: { ownId: string }) {
  const { getValues, setValue } = useFormContext<TypedClient>();
  const { matches, location } = useTypedMatches(ownId);
  const sharers = matches
    .filter(
      ({ likeness, shared }) => likeness !== 'same' && shared.includes('phone'),
    )
    .map(({ person }) => person);
  const sharer = sharers.find(hasAddress) ?? sharers[0];
  if (!sharer) return null;

  const takeAddress = () => {
    const accessNotes = joinedNotes(
      getValues('accessNotes'),
      sharer.accessNotes,
    );
    setValue('location', locationOf(sharer), { shouldDirty: true });
    setValue('accessNotes', accessNotes, { shouldDirty: true });
  };
  const offered = hasAddress(sharer) && !sameAddress(sharer, location);
  return (
    <Callout
      tone={offered ? 'warning' : 'neutral'}
      icon={Users}
      text={`${fullName(sharer)} has this number`}
      action={
        offered ? { label: 'Use address', onPress: takeAddress } : undefined
      }
    />
  );
}
