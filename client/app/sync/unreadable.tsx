import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '@/components/button';
import { confirm } from '@/hooks/feedback';
import { useRecovery } from '@/hooks/sync/use-sync-actions';
import { useAccount } from '@/hooks/use-account';
import { StageScreen } from './stage-screen';

export function Unreadable() {
  const { user } = useAccount();
  const { reopen, startAfresh } = useRecovery();

  async function askToStartAfresh() {
    const agreed = await confirm({
      title: 'Replace the copy on this phone?',
      text: 'Your diary is fetched from the server again, and your photos stay. Changes that this phone had not yet sent are lost.',
      confirmLabel: 'Replace the copy',
      danger: true,
    });
    if (agreed) await startAfresh();
  }

  return (
    <StageScreen
      icon={TriangleAlert}
      tone="danger"
      title="Your diary could not be opened"
      text="The copy on this phone could not be read, and has been left as it is. Restarting the phone or updating Roundbrush may help."
    >
      <Button label="Try again" onPress={reopen} />
      {user && (
        <Button
          kind="secondary"
          label="Fetch from the server"
          onPress={askToStartAfresh}
        />
      )}
    </StageScreen>
  );
}
