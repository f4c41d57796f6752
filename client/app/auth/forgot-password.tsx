import { resetRequestBody } from '@roundbrush/core/api/accounts';
import { FormField } from '@/components/form-field';
import { Intro } from '@/components/intro';
import { ServerFormScreen } from '@/components/server-form-screen';
import { useAccount } from '@/hooks/use-account';
import { useServerForm } from '@/hooks/use-server-form';
import type { AuthProps } from './auth-navigator';
import { emailInput } from './email-input';

export function ForgotPassword({
  navigation,
  route,
}: AuthProps<'ForgotPassword'>) {
  const { requestReset } = useAccount();
  const form = useServerForm(resetRequestBody, route.params, async (values) => {
    await requestReset(values);
    navigation.navigate('ResetPassword', values);
  });
  return (
    <ServerFormScreen
      title="Forgot password"
      form={form}
      submitLabel="Send code"
    >
      <Intro
        title="Get back in"
        text="We will e-mail you a code with which to choose a new password."
      />
      <FormField
        control={form.control}
        autoFocus
        {...emailInput}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </ServerFormScreen>
  );
}
