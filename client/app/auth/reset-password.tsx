import { resetBody } from '@roundbrush/core/api/accounts';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Intro } from '@/components/intro';
import { PasswordField } from '@/components/password-field';
import { ServerFormScreen } from '@/components/server-form-screen';
import { nextField } from '@/components/text-field';
import { showNotice } from '@/hooks/feedback';
import { useAccount } from '@/hooks/use-account';
import { useServerForm } from '@/hooks/use-server-form';
import type { AuthProps } from './auth-navigator';

export function ResetPassword({ route }: AuthProps<'ResetPassword'>) {
  const { email } = route.params;
  const { reset, requestReset } = useAccount();
  const form = useServerForm(
    resetBody,
    { email, code: '', password: '' },
    reset,
  );

  async function sendAgain() {
    await requestReset({ email });
    showNotice({ text: 'A new code is on its way' });
  }

  return (
    <ServerFormScreen
      title="Forgot password"
      form={form}
      submitLabel="Set password"
    >
      <Intro
        title="Check your e-mail"
        text={`If ${email} has an account, a code is on its way. It is good for 10 minutes.`}
      />
      <FormField
        control={form.control}
        name="code"
        label="Code"
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...nextField(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button label="Send a new code" kind="plain" small onPress={sendAgain} />
    </ServerFormScreen>
  );
}
