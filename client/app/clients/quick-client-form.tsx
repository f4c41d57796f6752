import { clientFromQuery } from '@roundbrush/core/clients/form';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { useClientForm } from '@/hooks/clients/use-client-form';
import { confirmDiscard, useDiscardGuard } from '@/hooks/use-discard-guard';
import { ContactFields } from './form/contact-fields';

interface Props {
  /** What was searched for: a name, a number or both. */
  typed: string;
  /** Also called with a client who turns out to be in the file already. */
  onSaved: (clientId: string) => void;
  onCancel: () => void;
}

const askedFirst = ['firstName', 'lastName', 'phone'] as const;

/** A whole screen that takes just what is needed to book a new caller. */
export function QuickClientForm({ typed, onSaved, onCancel }: Props) {
  const begun = clientFromQuery(typed);
  const { id, form, submit, busy } = useClientForm({
    start: () => begun,
    onSaved,
  });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);

  async function cancel() {
    if (!isDirty || (await confirmDiscard())) onCancel();
  }

  return (
    <FormProvider {...form}>
      <Screen
        title="New client"
        gap={16}
        onBack={cancel}
        footer={<Button label="Save client" busy={busy} onPress={submit} />}
      >
        <ContactFields
          clientId={id}
          focusOn={askedFirst.find((field) => !begun[field]) ?? 'location'}
          onKnownClient={{ label: 'Choose', onPress: onSaved }}
        />
      </Screen>
    </FormProvider>
  );
}
