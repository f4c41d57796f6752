import { count } from '@roundbrush/core/text/format';
import { confirm } from '../feedback';
import { useAccount } from '../use-account';
import { useSyncState } from '../use-sync-state';

/** Signs out after asking, since signing in again needs a connection. */
export function useSignOut() {
  const { signOut } = useAccount();
  const { waiting } = useSyncState();
  return async () => {
    const agreed = await confirm({
      title: 'Sign out?',
      text:
        waiting > 0
          ? `${count(waiting, 'change has', 'changes have')} not been sent yet. Nothing is lost: sending goes on when you next sign in on this phone.`
          : 'Your photos stay on this phone. You will need a connection to sign in again.',
      confirmLabel: 'Sign out',
    });
    if (agreed) await signOut();
  };
}
