import { hasAddress } from '@roundbrush/core/clients/carry-address';
import {
  formatPhone,
  isPlainInternational,
  readPhone,
} from '@roundbrush/core/contacts/phone';
import { type Location, statusOf } from '@roundbrush/core/places/location';
import type { Fields } from '@roundbrush/core/records/tables';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Scissors from 'lucide-react-native/icons/scissors';
import Tag from 'lucide-react-native/icons/tag';
import { AddressStatusLine } from '@/components/address/address-status-line';
import { Tags } from '@/components/badge';
import { RowsCard } from '@/components/card';
import { useTermsText } from '@/hooks/clients/use-terms-text';
import { useFormat } from '@/hooks/use-format';
import { useProfile } from '@/hooks/use-records';
import { partNames } from '../form/suited-times';
import { RecordLine } from './record-line';

interface Props {
  client: Fields<'clients'>;
  onFixAddress?: () => void;
}

const worthRemark = (location: Location) =>
  hasAddress(location) && statusOf(location) !== 'house';

/** All that a client's record holds. A missing number or address is said. */
export function ClientFacts({ client, onFixAddress }: Props) {
  const { country } = useProfile();
  const format = useFormat();
  const termsText = useTermsText();

  const phones = [
    { label: 'Phone', number: client.phone ?? '' },
    ...client.otherPhones,
  ].filter(({ number }) => number);
  const suited = [
    client.preferredDays.map((day) => format.weekday(day, 'short')).join(', '),
    client.preferredParts.map((part) => partNames[part]).join(', '),
  ].filter(Boolean);
  const notes = [
    { icon: KeyRound, label: 'Access notes', value: client.accessNotes },
    { icon: Heart, label: 'Preferences', value: client.preferences },
    { icon: Clock, label: 'Times that suit', value: suited.join(' · ') },
    {
      icon: Scissors,
      label: 'Own times and prices',
      value: client.serviceTerms.map(termsText).join('\n'),
    },
  ].filter(({ value }) => value);

  return (
    <RowsCard>
      {phones.length === 0 && (
        <RecordLine icon={Phone} label="Phone" warning="No number yet" />
      )}
      {phones.map(({ label, number }, index) => (
        <RecordLine
          key={index}
          icon={Phone}
          label={label || 'Other number'}
          value={formatPhone(number, country)}
          warning={
            isPlainInternational(number)
              ? null
              : readPhone(number, country).doubt
          }
        />
      ))}
      {client.email ? (
        <RecordLine icon={Mail} label="E-mail" value={client.email} />
      ) : null}
      <RecordLine
        icon={MapPin}
        label="Address"
        value={client.address}
        warning={hasAddress(client) ? null : 'No address yet'}
        below={
          worthRemark(client) && (
            <AddressStatusLine location={client} onFix={onFixAddress} />
          )
        }
      />
      {notes.map((note) => (
        <RecordLine key={note.label} {...note} />
      ))}
      {client.tags.length > 0 && (
        <RecordLine icon={Tag} label="Allergies and tags">
          <Tags tags={client.tags} />
        </RecordLine>
      )}
    </RowsCard>
  );
}
