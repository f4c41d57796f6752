import { showNotice } from '../feedback';
import { useAccount } from '../use-account';

export function useDeleteAccount() {
  const { deleteAccount } = useAccount();
  return async (body: { password: string }) => {
    await deleteAccount(body);
    showNotice({ text: 'Your account has been deleted' });
  };
}
