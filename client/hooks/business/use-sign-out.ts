import { count } from '@roundbrush/core/text/format';
import { confirm } from '../feedback';
import { useAccount } from '../use-account';
import { useStore } from '../use-store';

/** Signs out after asking, since signing in again needs a connection. */
export function useSignOut() {
  const { signOut } = useAccount();
  const { state } = useStore();
  return async () => {
    // Read on press: a subscription would re-render Settings on every sync update.
    const { waiting } = state.getState().sync;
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
