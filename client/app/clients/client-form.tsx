import {
  clientFromQuery,
  typedClient,
  withDraft,
} from '@roundbrush/core/clients/form';
import type { ContactDraft } from '@roundbrush/core/contacts/draft';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { FormField } from '@/components/form-field';
import { Screen } from '@/components/screen';
import { nextField } from '@/components/text-field';
import { useClientForm } from '@/hooks/clients/use-client-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useDiary, useProfile } from '@/hooks/use-records';
import { PrefillButtons } from '../import/prefill-buttons';
import type { ScreenProps } from '../navigation/flows';
import { ContactFields } from './form/contact-fields';
import { OtherPhones } from './form/other-phones';
import { SuitedTimes } from './form/suited-times';
import { TagEditor } from './form/tag-editor';

export function ClientForm({ navigation, route }: ScreenProps<'ClientForm'>) {
  const { clientId, typed = '' } = route.params ?? {};
  const diary = useDiary();
  const { country } = useProfile();
  const { id, form, submit, busy } = useClientForm({
    clientId,
    start() {
      const client = diary.row('clients', clientId);
      return client ? typedClient(client, country) : clientFromQuery(typed);
    },
    onSaved: (savedId) =>
      leave(() =>
        clientId
          ? navigation.goBack()
          : navigation.replace('ClientDetail', { clientId: savedId }),
      ),
  });
  const { control, formState } = form;
  const leave = useDiscardGuard(formState.isDirty);

  const prefill = (draft: ContactDraft) =>
    form.setValues(withDraft(form.getValues(), draft, country), {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });

  const open = (knownId: string) =>
    navigation.navigate('ClientDetail', { clientId: knownId });

  return (
    <FormProvider {...form}>
      <Screen
        kind="form"
        title={clientId ? 'Edit client' : 'New client'}
        gap={16}
        footer={
          <>
            {formState.errors.tags && (
              <Callout
                tone="danger"
                text={`Tags: ${formState.errors.tags.message}`}
              />
            )}
            <Button label="Save client" busy={busy} onPress={submit} />
          </>
        }
      >
        <PrefillButtons onDraft={prefill} />
        <ContactFields
          clientId={id}
          next="email"
          onKnownClient={{ label: 'Open', onPress: open }}
        >
          <OtherPhones />
        </ContactFields>
        <FormField
          control={control}
          name="email"
          label="E-mail"
          icon={Mail}
          placeholder="Optional"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          {...nextField(() => form.setFocus('accessNotes'))}
        />
        <FormField
          control={control}
          name="accessNotes"
          label="Access notes"
          icon={KeyRound}
          placeholder="Door code, floor, parking"
          multiline
        />
        <TagEditor kind="allergy" />
        <TagEditor kind="tag" />
        <FormField
          control={control}
          name="preferences"
          label="Preferences"
          icon={Heart}
          placeholder="How they like their hair, and their visit"
          multiline
        />
        <SuitedTimes />
      </Screen>
    </FormProvider>
  );
}
