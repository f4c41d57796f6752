import { signUpBody } from '@roundbrush/core/api/accounts';
import { FormField } from '@/components/form-field';
import { Intro } from '@/components/intro';
import { PasswordField } from '@/components/password-field';
import { ServerFormScreen } from '@/components/server-form-screen';
import { nextField } from '@/components/text-field';
import { useAccount } from '@/hooks/use-account';
import { useServerForm } from '@/hooks/use-server-form';
import type { AuthProps } from './auth-navigator';
import { emailInput } from './email-input';

export function SignUp({ route }: AuthProps<'SignUp'>) {
  const { signUp } = useAccount();
  const form = useServerForm(
    signUpBody,
    { ...route.params, password: '' },
    signUp,
  );
  return (
    <ServerFormScreen title="Sign up" form={form} submitLabel="Create account">
      <Intro
        title="Welcome to Roundbrush"
        text="An account keeps your diary safe, and the same on every phone you use."
      />
      <FormField
        control={form.control}
        autoFocus
        {...emailInput}
        {...nextField(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </ServerFormScreen>
  );
}
