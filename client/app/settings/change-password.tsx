import { changePasswordBody } from '@roundbrush/core/api/accounts';
import { PasswordField } from '@/components/password-field';
import { ServerFormScreen } from '@/components/server-form-screen';
import { Text } from '@/components/text';
import { nextField } from '@/components/text-field';
import { showSaved } from '@/hooks/feedback';
import { useAccount } from '@/hooks/use-account';
import { useServerForm } from '@/hooks/use-server-form';
import type { ScreenProps } from '../navigation/flows';

export function ChangePassword({ navigation }: ScreenProps<'ChangePassword'>) {
  const { changePassword } = useAccount();
  const form = useServerForm(
    changePasswordBody,
    { password: '', newPassword: '' },
    async (values) => {
      await changePassword(values);
      showSaved({ text: 'Password changed' });
      navigation.goBack();
    },
  );
  return (
    <ServerFormScreen
      title="Change password"
      form={form}
      submitLabel="Change password"
    >
      <PasswordField
        control={form.control}
        name="password"
        label="Current password"
        autoFocus
        {...nextField(() => form.setFocus('newPassword'))}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={form.submit}
      />
      <Text color="muted">
        Your other phones will be asked to sign in again.
      </Text>
    </ServerFormScreen>
  );
}
