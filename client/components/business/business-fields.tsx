import {
  countryCodes,
  countryName,
  currencyCodes,
  type Region,
} from '@roundbrush/core/business/regions';
import { limits } from '@roundbrush/core/limits';
import { signOf } from '@roundbrush/core/money/currency';
import { timeZoneNames } from '@roundbrush/core/time/zone';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Store from 'lucide-react-native/icons/store';
import { ListField } from '../list-field';
import { TextField } from '../text-field';

export interface Business extends Region {
  name: string;
}

interface Props {
  value: Business;
  nameError?: string;
  onChange: (change: Partial<Business>) => void;
}

const zoneName = (zone: string) => zone.replaceAll('_', ' ');

const currencyName = (code: string) =>
  signOf(code) === code ? code : `${code} (${signOf(code)})`;

export const BusinessFields = ({ value, nameError, onChange }: Props) => (
  <>
    <TextField
      label="Business name"
      icon={Store}
      hint="It signs the texts that you send to clients."
      autoCapitalize="words"
      maxLength={limits.nameChars}
      value={value.name}
      error={nameError}
      onChangeText={(name) => onChange({ name })}
    />
    <ListField
      label="Country"
      icon={Globe}
      hint="Phone numbers are read for this country."
      value={value.country}
      options={countryCodes}
      nameOf={countryName}
      onChange={(country) => onChange({ country })}
    />
    <ListField
      label="Time zone"
      icon={Clock}
      value={value.timeZone}
      options={timeZoneNames}
      nameOf={zoneName}
      onChange={(timeZone) => onChange({ timeZone })}
    />
    <ListField
      label="Currency"
      icon={Banknote}
      value={value.currency}
      options={currencyCodes}
      nameOf={currencyName}
      onChange={(currency) => onChange({ currency })}
    />
  </>
);
