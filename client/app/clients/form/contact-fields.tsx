import type { TypedClient } from '@roundbrush/core/clients/form';
import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { AddressField } from '@/components/address/address-field';
import { Column } from '@/components/layout';
import { nextField } from '@/components/text-field';
import {
  DuplicateNote,
  HouseholdNote,
  type KnownClientAction,
} from './match-notes';
import { NameFields } from './name-fields';
import { PhoneField } from './phone-field';

interface Props {
  clientId: string;
  onKnownClient: KnownClientAction;
  focusOn?: keyof TypedClient;
  /** Where the return key leads from the address. */
  next?: 'email';
  /** Stands under the main number. */
  children?: ReactNode;
}

/** Names, number and address: what both client forms ask for. */
export function ContactFields({
  clientId,
  onKnownClient,
  focusOn,
  next,
  children,
}: Props) {
  const { control, setFocus } = useFormContext<TypedClient>();
  return (
    <>
      <Column gap={8}>
        <NameFields focusOn={focusOn} />
        <DuplicateNote ownId={clientId} action={onKnownClient} />
      </Column>
      <Column gap={8}>
        <PhoneField
          name="phone"
          label="Phone"
          autoFocus={focusOn === 'phone'}
          {...nextField(() => setFocus('location'))}
        />
        <HouseholdNote ownId={clientId} />
        {children}
      </Column>
      <Controller
        control={control}
        name="location"
        render={({ field, fieldState }) => (
          <AddressField
            enterKeyHint="done"
            {...(next && nextField(() => setFocus(next)))}
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            autoFocus={focusOn === 'location'}
          />
        )}
      />
    </>
  );
}
