import { deleteAccountBody } from '@roundbrush/core/api/accounts';
import Download from 'lucide-react-native/icons/download';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { PasswordField } from '@/components/password-field';
import { ServerFormScreen } from '@/components/server-form-screen';
import { useDeleteAccount } from '@/hooks/business/use-delete-account';
import { useExportData } from '@/hooks/use-export-data';
import { useServerForm } from '@/hooks/use-server-form';

export function DeleteAccount() {
  const exportData = useExportData();
  const form = useServerForm(
    deleteAccountBody,
    { password: '' },
    useDeleteAccount(),
  );
  return (
    <ServerFormScreen
      title="Delete account"
      form={form}
      submitLabel="Delete everything"
      danger
    >
      <Callout
        tone="danger"
        title="This cannot be undone"
        text="Your clients, visits, payments, notes and photos will be deleted, on the server and on this phone."
      />
      <Button
        label="Export my data first"
        icon={Download}
        kind="secondary"
        onPress={exportData}
      />
      <PasswordField control={form.control} name="password" label="Password" />
    </ServerFormScreen>
  );
}
