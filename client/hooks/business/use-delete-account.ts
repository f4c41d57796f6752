import { removeAllPhotos } from '@/services/photos';
import { showNotice } from '../feedback';
import { useAccount } from '../use-account';

export function useDeleteAccount() {
  const { user, deleteAccount } = useAccount();
  return async (body: { password: string }) => {
    await deleteAccount(body);
    if (user) await removeAllPhotos(user.id);
    showNotice({ text: 'Your account has been deleted' });
  };
}
